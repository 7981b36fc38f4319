import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ActionMenu';
import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { getStartDate } from '../../domain/appearanceTimes';
import { getFullLocationName } from '../../domain/locationName';
import { useFormatter } from '../../hooks/useFormatter';
import { useScheduleAction } from '../../hooks/useScheduleAction';
import { useSeriesConflicts } from '../../hooks/useSeriesConflicts';
import { useToast } from '../../hooks/useToast';
import type { Appearance } from '../../types/api.types';

interface ExtensionOfferProps {
  /** The last appearance of each series that is about to end. */
  lastAppearances: readonly Appearance[];
}

export function ExtensionOffer({ lastAppearances }: ExtensionOfferProps) {
  const { t } = useTranslation('schedule');
  const { api } = useServices();
  const { formatDate, formatTimeRange } = useFormatter();
  const { showToast } = useToast();
  const { runAction, isPending } = useScheduleAction();
  const sendSkippingConflicts = useSeriesConflicts();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [firstAppearance] = lastAppearances;

  if (firstAppearance === undefined) {
    return null;
  }

  function extendSeries(appearances: readonly Appearance[]) {
    runAction(async () => {
      let count = 0;
      for (const seriesId of compact(appearances.map(item => item.seriesId))) {
        const result = await sendSkippingConflicts(skipDates =>
          api.post('/series/{series_id}/extend', {
            path: { series_id: seriesId },
            body: { skipDates },
          }),
        );
        count += result ? result.appearances.length : 0;
      }
      if (count > 0) {
        showToast(t('series.extended', { count }));
      }
    });
  }

  function describeSeries(appearance: Appearance) {
    const date = getStartDate(appearance);
    return {
      date: formatDate(date, 'dayMonth'),
      weekday: formatDate(date, 'weekday'),
      times: formatTimeRange(appearance),
      location: getFullLocationName(appearance),
    };
  }

  function handleExtend() {
    if (lastAppearances.length === 1) {
      extendSeries(lastAppearances);
    } else {
      setIsMenuOpen(true);
    }
  }

  return (
    <>
      <Notice
        icon={faRepeat}
        message={t('series.ending', {
          count: lastAppearances.length,
          ...describeSeries(firstAppearance),
        })}
        action={
          isPending
            ? undefined
            : { label: t('series.extend'), onPress: handleExtend }
        }
      />
      {isMenuOpen && (
        <ActionMenu
          title={t('series.extendTitle')}
          actions={[
            {
              label: t('series.extendAll'),
              onPress: () => extendSeries(lastAppearances),
            },
            ...lastAppearances.map(appearance => ({
              label: t('series.description', describeSeries(appearance)),
              description: t('series.endsOn', describeSeries(appearance)),
              onPress: () => extendSeries([appearance]),
            })),
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
