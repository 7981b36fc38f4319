import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListCell } from '../../components/ListCell';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { GUTTER, SPACING } from '../../constants/layout.constants';
import { isEventActive } from '../../domain/events';
import {
  buildRosterItems,
  ROSTER_STATES,
  type RosterItem,
} from '../../domain/roster';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { EventRoster, ParticipationState } from '../../types/event.types';
import { EventOverviewCard } from './EventOverviewCard';
import { NextStepFooter } from './NextStepFooter';
import { RosterCounts } from './RosterCounts';
import { RosterRow } from './RosterRow';

export function EventManager({ event, roster, moderatedAt }: EventRoster) {
  const { t } = useTranslation('events');
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh();
  const isActive = isEventActive(event, useNow());
  const [selectedState, setSelectedState] = useState<ParticipationState>();
  const isDraft = event.status === 'draft';
  const items = buildRosterItems(
    roster,
    selectedState ? [selectedState] : ROSTER_STATES,
  );

  function renderItem({ item }: { item: RosterItem }) {
    return item.kind === 'header' ? (
      <SectionHeader
        title={t(`roster.sections.${item.state}`)}
        style={styles.sectionHeader}
      />
    ) : (
      // The key keeps a recycled row from showing another truck's pending action.
      <RosterRow
        key={item.key}
        event={event}
        entry={item.entry}
        isEditable={isActive}
      />
    );
  }

  function renderEmptyState() {
    if (roster.length > 0) {
      return (
        <EmptyState
          isCompact
          illustration="deliveryTruck"
          title={t('roster.emptyFilter')}
          actions={[
            {
              label: t('roster.showAll'),
              variant: 'secondary',
              onPress: () => setSelectedState(undefined),
            },
          ]}
        />
      );
    }
    if (isDraft) {
      return (
        <EmptyState
          illustration="circusTent"
          title={t('manage.draftTitle')}
          message={t('manage.draftMessage')}
        />
      );
    }
    return (
      <EmptyState
        illustration="deliveryTruck"
        title={t('roster.emptyTitle')}
        message={isActive ? t('roster.emptyMessage') : undefined}
      />
    );
  }

  return (
    <Screen>
      <FlashList
        {...pullToRefresh}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        CellRendererComponent={ListCell}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.header}>
            {moderatedAt !== null && (
              <Notice tone="danger" message={t('manage.removedByStaff')} />
            )}
            <EventOverviewCard event={event} isRemoved={moderatedAt !== null} />
            {roster.length > 0 && (
              <RosterCounts
                event={event}
                roster={roster}
                selectedState={selectedState}
                onSelectState={setSelectedState}
              />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
      {(isDraft || isActive) && <NextStepFooter event={event} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
  },
  sectionHeader: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
});
