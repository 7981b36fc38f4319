import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListCell } from '../../components/ListCell';
import { Notice } from '../../components/Notice';
import { SkeletonRows } from '../../components/Skeleton';
import { GUTTER } from '../../constants/layout.constants';
import { useServices } from '../../contexts/ServicesContext';
import { buildCalendarItems } from '../../domain/calendarWeeks';
import { getDayInterval } from '../../domain/time';
import { toPaging } from '../../hooks/paging';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAreaTimezone, useToday } from '../../hooks/useToday';
import { listLoadedItems } from '../../services/api/pagedQuery';
import { createCalendarQuery } from '../../services/operatorScheduleQueries';
import type { CalendarEntry } from '../../types/schedule.types';
import { CalendarRow } from './CalendarRow';
import { EntryMenu } from './EntryMenu';
import { useEntryActions } from './useEntryActions';
import { WeekHeader } from './WeekHeader';

interface CalendarListProps {
  truckId: string;
}

export function CalendarList({ truckId }: CalendarListProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const { api } = useServices();
  const pullToRefresh = usePullToRefresh();
  const actions = useEntryActions();
  const [menuEntry, setMenuEntry] = useState<CalendarEntry | null>(null);
  const { startMs } = getDayInterval(useToday(), useAreaTimezone());
  const calendar = useInfiniteQuery(
    createCalendarQuery(api, truckId, new Date(startMs).toISOString()),
  );
  const paging = toPaging(calendar);
  const getErrorMessage = useErrorMessage();
  const entries = listLoadedItems(calendar.data);

  function renderEmptyContent() {
    if (calendar.isPending) {
      return <SkeletonRows />;
    }
    return calendar.isLoadingError ? (
      <ErrorState
        error={calendar.error}
        onRetry={() => void calendar.refetch()}
      />
    ) : (
      <EmptyState
        illustration="spiralCalendar"
        title={t('calendar.emptyTitle')}
        message={t('calendar.emptyMessage')}
      />
    );
  }

  function renderFooter() {
    if (calendar.isFetchNextPageError) {
      return (
        <Notice
          tone="neutral"
          message={getErrorMessage(paging.error)}
          action={{
            label: t('common:actions.retry'),
            onPress: paging.retry,
          }}
          style={styles.notice}
        />
      );
    }
    return paging.isLoadingMore ? <SkeletonRows count={1} /> : null;
  }

  return (
    <View style={styles.list}>
      <FlashList
        {...pullToRefresh}
        data={buildCalendarItems(entries)}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={ListCell}
        renderItem={({ item }) =>
          item.kind === 'week' ? (
            <WeekHeader monday={item.monday} />
          ) : (
            <CalendarRow
              entry={item.entry}
              onPress={() => actions.editEntry(item.entry)}
              onMenuPress={() => setMenuEntry(item.entry)}
            />
          )
        }
        onEndReached={paging.loadMore}
        ListEmptyComponent={renderEmptyContent()}
        ListFooterComponent={renderFooter()}
      />
      {menuEntry && (
        <EntryMenu
          entry={menuEntry}
          entries={entries}
          actions={actions}
          onClose={() => setMenuEntry(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  notice: { margin: GUTTER },
});
