import { FlashList } from '@shopify/flash-list';
import { difference, union, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InsetDivider } from '../../components/Divider';
import { EditFooter } from '../../components/EditFooter';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListCell } from '../../components/ListCell';
import { KeyboardAvoidingScreen } from '../../components/KeyboardAvoidingScreen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/Skeleton';
import { GUTTER, SIZES, SPACING } from '../../constants/layout.constants';
import type { EventRoster } from '../../types/event.types';
import { CandidateRow } from './CandidateRow';
import { CANDIDATE_SCOPES, useCandidates } from './useCandidates';
import { useInvitationForm } from './useInvitationForm';

export function InvitationPicker({ event, roster }: EventRoster) {
  const { t } = useTranslation('events');
  const [query, setQuery] = useState('');
  const candidates = useCandidates(event, query);
  const { trucks, isLoading, error, loadMore, retry } = candidates;
  const form = useInvitationForm(event.id);

  const selection = form.bindField('truckIds');
  const submitError = selection.error ?? form.submitError;
  const statesByTruckId = new Map(
    roster.map(entry => [entry.truck.id, entry.state]),
  );
  // A truck that declined can be invited again, but only on purpose.
  const newTruckIds = trucks
    .map(truck => truck.id)
    .filter(truckId => !statesByTruckId.has(truckId));
  const isAllSelected = difference(newTruckIds, selection.value).length === 0;

  function handleToggleAll() {
    const combine = isAllSelected ? difference : union;
    selection.onChange(combine(selection.value, newTruckIds));
  }

  function renderFooter() {
    if (isLoading) {
      return <SkeletonRows count={trucks.length > 0 ? 1 : 6} />;
    }
    if (error) {
      return <ErrorState error={error} onRetry={retry} isCompact />;
    }
    return trucks.length === 0 ? (
      <EmptyState
        isCompact
        illustration="magnifyingGlassTiltedLeft"
        title={t('invite.emptyTitle')}
        message={t('invite.emptyMessage')}
      />
    ) : null;
  }

  return (
    <KeyboardAvoidingScreen>
      <View style={styles.header}>
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder={t('invite.placeholder')}
        />
        {candidates.hasScopeChoice && (
          <SegmentedControl
            label={t('invite.scope')}
            options={CANDIDATE_SCOPES.map(value => ({
              value,
              label: t(`invite.${value}`),
            }))}
            value={candidates.scope}
            onChange={candidates.setScope}
          />
        )}
        <View style={styles.toolbar}>
          <AppText variant="metadata" aria-live="polite" style={styles.count}>
            {t('invite.selectedCount', { count: selection.value.length })}
          </AppText>
          {newTruckIds.length > 0 && (
            <Button
              label={
                isAllSelected
                  ? t('invite.deselectAll')
                  : t('invite.selectAll', { count: newTruckIds.length })
              }
              variant="plain"
              isCompact
              onPress={handleToggleAll}
            />
          )}
        </View>
      </View>
      <FlashList
        data={trucks}
        keyExtractor={truck => truck.id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => (
          <CandidateRow
            truck={item}
            state={statesByTruckId.get(item.id)}
            isSelected={selection.value.includes(item.id)}
            onToggle={() => selection.onChange(xor(selection.value, [item.id]))}
          />
        )}
        ItemSeparatorComponent={InsetDivider}
        ListFooterComponent={renderFooter()}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <EditFooter
        errorMessage={submitError}
        label={
          selection.value.length === 0
            ? t('invite.submitEmpty')
            : t('invite.submit', { count: selection.value.length })
        }
        isBusy={form.isSubmitting}
        isDisabled={selection.value.length === 0}
        onPress={form.submit}
      />
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
  },
  toolbar: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  count: { flex: 1 },
});
