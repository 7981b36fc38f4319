import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ICON_SIZES,
  RADII,
  SIZES,
  SPACING,
} from '../constants/layout.constants';
import { useDependencies } from '../contexts/DependenciesContext';
import { useTheme } from '../contexts/ThemeContext';
import { toLocalDate, toLocalTime } from '../domain/time';
import { useFormatter } from '../hooks/useFormatter';
import { useNow } from '../hooks/useNow';
import type { NewsFeedItem } from '../types/api.types';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { RemoteImage } from './RemoteImage';
import { Touchable } from './Touchable';
import { TruckLogo } from './TruckLogo';

interface NewsCardProps {
  post: NewsFeedItem;
  /** Makes the truck's name and logo a button. */
  onPressTruck?: () => void;
  onPressActions: () => void;
}

/** A post has no location, so its time is in the device's timezone. */
function usePublicationLabel(publishedAt: string): string {
  const { t } = useTranslation('news');
  const timezone = useDependencies().locale.getTimezone();
  const { formatRelativeDate } = useFormatter();
  const today = toLocalDate(useNow(), timezone);
  const date = toLocalDate(Date.parse(publishedAt), timezone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);

  return t('post.publishedAt', {
    date: formatRelativeDate(
      date,
      today,
      isThisYear ? 'dayMonth' : 'dayMonthYear',
    ),
    time: toLocalTime(Date.parse(publishedAt), timezone),
  });
}

export function NewsCard({
  post,
  onPressTruck,
  onPressActions,
}: NewsCardProps) {
  const { t } = useTranslation('news');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const publicationLabel = usePublicationLabel(post.publishedAt);
  const { truck, imageUrl } = post;

  const author = (
    <>
      <TruckLogo truck={truck} size={SIZES.touchTarget} />
      <View style={styles.names}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {truck.name}
        </AppText>
        <AppText variant="metadata">{publicationLabel}</AppText>
      </View>
    </>
  );

  return (
    <Card>
      <View style={styles.header}>
        {onPressTruck ? (
          <Touchable
            aria-label={`${truck.name}, ${publicationLabel}`}
            onPress={onPressTruck}
            style={styles.author}
          >
            {author}
          </Touchable>
        ) : (
          <View style={styles.author}>{author}</View>
        )}
        <IconButton
          icon={faEllipsis}
          label={t('post.actionsLabel', { date: publicationLabel })}
          onPress={onPressActions}
          style={styles.actions}
        />
      </View>
      <AppText selectable>{post.body}</AppText>
      {imageUrl !== null && (
        <Touchable
          aria-label={t('post.openImage')}
          onPress={() => navigation.navigate('ImageViewer', { imageUrl })}
          style={[styles.image, { backgroundColor: colors.inset }]}
        >
          <RemoteImage
            url={imageUrl}
            fallback={
              <Icon icon={faImage} size={ICON_SIZES.xl} color="secondaryText" />
            }
          />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  names: { flex: 1 },
  actions: { marginRight: -SPACING.sm },
  image: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
});
