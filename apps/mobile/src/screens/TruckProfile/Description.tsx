import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../constants/layout.constants';

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LENGTH = 220;

interface DescriptionProps {
  text: string;
}

/** Shortens a long text, which would push the schedule off the screen. */
export function Description({ text }: DescriptionProps) {
  const { t } = useTranslation('profile');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;

  return (
    <View>
      <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isCollapsed && (
        <Touchable onPress={() => setIsExpanded(true)} style={styles.button}>
          <AppText variant="bodyStrong" color="primary">
            {t('readMore')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
});
