import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DateField } from '../../components/form/DateField';
import { FieldError } from '../../components/form/FieldError';
import { useFieldTracker } from '../../components/form/FormScrollView';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TimeField } from '../../components/form/TimeField';
import type { Form } from '../../components/form/useForm';
import { SPACING } from '../../constants/layout.constants';
import { useDependencies } from '../../contexts/DependenciesContext';
import {
  MAX_DAYS_AHEAD,
  moveStartTime,
  needsNextDaySwitch,
  toInstants,
} from '../../domain/appearanceTimes';
import { addDays, toLocalDate, toLocalTime } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import type { AppearanceFormValues } from '../../types/schedule.types';

interface TimeFieldsProps {
  form: Form<AppearanceFormValues>;
  /** The timezone of the pin. */
  timezone: string;
}

export function TimeFields({ form, timezone }: TimeFieldsProps) {
  const { t } = useTranslation('schedule');
  const { locale } = useDependencies();
  const tracker = useFieldTracker();
  const nowMs = useNow();
  const [isEndTimeChosen, setIsEndTimeChosen] = useState(false);
  const { values } = form;
  const today = toLocalDate(nowMs, timezone);
  // Both times always have a value, so their errors need not wait for a submission.
  const startError = form.errors.startTime ?? form.bindField('startTime').error;
  const endError = form.errors.endTime ?? form.bindField('endTime').error;
  const timeError = startError ?? endError;
  const hasEnded = Date.parse(toInstants(values, timezone).end) <= nowMs;
  const isForeignTimezone =
    toLocalTime(nowMs, timezone) !== toLocalTime(nowMs, locale.getTimezone());

  /** Sets both times, which clears the server's refusal of the previous period. */
  function changeTimes(changes: Partial<AppearanceFormValues>) {
    const { startTime, endTime } = values;
    form.setValues({ startTime, endTime, ...changes });
  }

  function handleStartTimeChange(startTime: string) {
    changeTimes(
      isEndTimeChosen ? { startTime } : moveStartTime(values, startTime),
    );
  }

  function handleEndTimeChange(endTime: string) {
    setIsEndTimeChosen(true);
    changeTimes({ endTime });
  }

  return (
    <>
      <DateField
        {...form.bindField('date')}
        label={t('form.date')}
        minimumDate={values.date < today ? values.date : today}
        maximumDate={addDays(today, MAX_DAYS_AHEAD)}
        onChange={date => changeTimes({ date })}
      />
      <View
        ref={view =>
          view && timeError ? tracker?.trackInvalidField(view) : undefined
        }
        collapsable={false}
        style={styles.times}
      >
        <View style={styles.row}>
          <TimeField
            label={t('form.start')}
            value={values.startTime}
            isInvalid={startError !== undefined}
            onChange={handleStartTimeChange}
            style={styles.time}
          />
          <TimeField
            label={t('form.end')}
            value={values.endTime}
            isInvalid={endError !== undefined}
            onChange={handleEndTimeChange}
            style={styles.time}
          />
        </View>
        {timeError !== undefined && <FieldError message={timeError} />}
        {timeError === undefined && hasEnded && (
          <AppText variant="metadata">{t('form.alreadyOver')}</AppText>
        )}
        {isForeignTimezone && (
          <AppText variant="metadata">
            {t('form.timezoneHint', { timezone: timezone.replace(/_/g, ' ') })}
          </AppText>
        )}
        {needsNextDaySwitch(values) && (
          <SwitchRow
            {...form.bindField('endsNextDay')}
            label={t('form.endsNextDay')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md },
  time: { flex: 1 },
});
