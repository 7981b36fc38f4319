import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useServices } from '../../contexts/ServicesContext';
import { toInstants } from '../../domain/appearanceTimes';
import { useSeriesConflicts } from '../../hooks/useSeriesConflicts';
import type { Appearance } from '../../types/api.types';
import type { Coordinates } from '../../types/geo.types';
import type {
  AppearanceFormValues,
  SeriesScope,
} from '../../types/schedule.types';

interface Submission {
  values: AppearanceFormValues;
  position: Coordinates;
  timezone: string;
}

/** Returns a function that resolves with the number of appearances saved, or false when the user backs out. */
export function useSaveAppearance(truckId: string, original?: Appearance) {
  const { t } = useTranslation(['schedule', 'common']);
  const { api } = useServices();
  const { dialogs } = useDependencies();
  const sendSkippingConflicts = useSeriesConflicts();
  const [id] = useState(() => createUuid());

  function buildBody({ values, position, timezone }: Submission) {
    return {
      truckId,
      ...toInstants(values, timezone, original),
      ...position,
      address: values.location.address,
      placeLabel: values.placeLabel,
      note: values.note,
      eventId: values.eventId,
    };
  }

  function requestScope(): Promise<SeriesScope | null> {
    return dialogs.showDialog({
      title: t('series.editTitle'),
      actions: [
        { value: 'this', label: t('series.this') },
        { value: 'following', label: t('series.following') },
      ],
      cancelLabel: t('common:actions.cancel'),
    });
  }

  async function updateAppearance(stored: Appearance, submission: Submission) {
    const scope = stored.seriesId === null ? 'this' : await requestScope();
    if (scope === null) {
      return false;
    }
    const updated = await sendSkippingConflicts(
      skipDates =>
        api.put('/appearances/{appearance_id}', {
          path: { appearance_id: stored.id },
          body: { ...buildBody(submission), scope, skipDates },
        }),
      scope === 'this' ? 1 : undefined,
    );
    return updated && 1;
  }

  async function createAppearances(submission: Submission) {
    const { isWeekly, weekCount } = submission.values;
    const body = { id, ...buildBody(submission) };
    if (!isWeekly) {
      await api.post('/appearances', { body });
      return 1;
    }
    // The server ignores a repeated series id, so changed values need another.
    const seriesId = deriveUuid(JSON.stringify([body, weekCount]), id);
    const series = await sendSkippingConflicts(
      skipDates =>
        api.post('/series', {
          body: { ...body, id: seriesId, weekCount, skipDates },
        }),
      weekCount,
    );
    return series && series.appearances.length;
  }

  return useMutation({
    mutationFn: (submission: Submission): Promise<number | false> =>
      original
        ? updateAppearance(original, submission)
        : createAppearances(submission),
  }).mutateAsync;
}
