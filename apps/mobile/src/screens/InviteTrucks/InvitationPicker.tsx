import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { difference, union, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InsetDivider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { OfflineEditNotice } from '../../components/OfflineEditNotice';
import { useForm } from '../../components/form/useForm';
import { useDiscardPrompt } from '../../components/form/useDiscardPrompt';
import { KeyboardAvoidingScreen } from '../../components/KeyboardAvoidingScreen';
import { Notice } from '../../components/Notice';
import { PinnedFooter } from '../../components/PinnedFooter';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/Skeleton';
import { GUTTER, SPACING } from '../../constants/layout.constants';
import { useServices } from '../../contexts/ServicesContext';
import { Type } from '../../domain/typebox';
import { useEventMutation } from '../../hooks/useEventMutation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { useTruckDirectory } from '../../hooks/useTruckDirectory';
import type { RosterEntry } from '../../types/event.types';
import { CandidateRow } from './CandidateRow';

const SCHEMA = Type.Object({
  truckIds: Type.Array(Type.String(), { maxItems: 200 }),
});

interface InvitationPickerProps {
  eventId: string;
  roster: readonly RosterEntry[];
}

export function InvitationPicker({ eventId, roster }: InvitationPickerProps) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const { api } = useServices();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [query, setQuery] = useState('');
  const { trucks, isLoading, error, loadMore, retry } =
    useTruckDirectory(query);

  const invitation = useEventMutation((truckIds: string[]) =>
    api.post('/events/{event_id}/invitations', {
      path: { event_id: eventId },
      body: { truckIds },
    }),
  );
  const form = useForm<{ truckIds: string[] }, number>({
    schema: SCHEMA,
    initialValues: { truckIds: [] },
    onSubmit: async ({ truckIds }) => {
      await invitation.mutateAsync(truckIds);
      return truckIds.length;
    },
    onSaved: count => {
      showToast(t('invite.done', { count }));
      navigation.goBack();
    },
  });
  useDiscardPrompt(form.isDirty);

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
        <View style={styles.toolbar}>
          <AppText variant="metadata" aria-live="polite" style={styles.count}>
            {t('invite.selectedCount', { count: selection.value.length })}
          </AppText>
          <Button
            label={
              isAllSelected && newTruckIds.length > 0
                ? t('invite.deselectAll')
                : t('invite.selectAll', { count: newTruckIds.length })
            }
            variant="plain"
            isCompact
            isDisabled={newTruckIds.length === 0}
            onPress={handleToggleAll}
          />
        </View>
      </View>
      <FlashList
        data={trucks}
        keyExtractor={truck => truck.id}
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
      <PinnedFooter>
        <OfflineEditNotice />
        {!isOffline && submitError !== undefined && (
          <Notice tone="danger" message={submitError} />
        )}
        <Button
          label={
            selection.value.length === 0
              ? t('invite.submitEmpty')
              : t('invite.submit', { count: selection.value.length })
          }
          isBusy={form.isSubmitting}
          isDisabled={isOffline || selection.value.length === 0}
          onPress={form.submit}
        />
      </PinnedFooter>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
});
