import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { InsetDivider } from '../components/Divider';
import { ListCell } from '../components/ListCell';
import { Notice } from '../components/Notice';
import { Screen, ScrollScreen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { GUTTER, SPACING } from '../constants/layout.constants';
import type { FollowedTruck } from '../domain/followedTrucks';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { FavouritesPlaceholder } from './Favourites/FavouritesPlaceholder';
import { FollowedTruckRow } from './Favourites/FollowedTruckRow';
import { useFollowedTrucks } from './Favourites/useFollowedTrucks';

export function FavouritesScreen() {
  const { t } = useTranslation(['favourites', 'common']);
  const { followedTrucks, missingCount } = useFollowedTrucks();
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh();
  const truckCount = followedTrucks.length;

  function renderRow({ item, index }: ListRenderItemInfo<FollowedTruck>) {
    const isFirstInSection =
      followedTrucks[index - 1]?.section !== item.section;
    return (
      <View>
        {isFirstInSection ? (
          <AppText role="heading" variant="section" style={styles.heading}>
            {t(`sections.${item.section}`)}
          </AppText>
        ) : (
          <InsetDivider />
        )}
        <FollowedTruckRow {...item} />
      </View>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.Favourites')}
        subtitle={
          truckCount > 0 && (
            <AppText variant="metadata">
              {t('common:truckCount', { count: truckCount })}
            </AppText>
          )
        }
      />
      {truckCount === 0 ? (
        <ScrollScreen
          contentContainerStyle={styles.placeholder}
          refreshControl={<RefreshControl {...pullToRefresh} />}
        >
          <FavouritesPlaceholder missingCount={missingCount} />
        </ScrollScreen>
      ) : (
        <FlashList
          {...pullToRefresh}
          data={followedTrucks}
          keyExtractor={({ truck }) => truck.id}
          CellRendererComponent={ListCell}
          renderItem={renderRow}
          // A newly followed truck may sort first, and must not be inserted above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
          ListFooterComponent={
            missingCount > 0 ? (
              <Notice
                tone="neutral"
                message={t('notLoaded', { count: missingCount })}
                style={styles.notice}
              />
            ) : null
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  notice: { margin: GUTTER },
  placeholder: { padding: 0 },
});
