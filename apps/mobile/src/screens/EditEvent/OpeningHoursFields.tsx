import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../components/form/FormField';
import { SwitchRow } from '../../components/form/SwitchRow';
import type { Form } from '../../components/form/useForm';
import { RowGroup } from '../../components/RowGroup';
import { SPACING } from '../../constants/layout.constants';
import type { EventFormValues } from '../../domain/eventForm';
import {
  getDailyHours,
  listEventDates,
  MAX_EVENT_DAY_COUNT,
  type DailyHours,
} from '../../domain/eventHours';
import { useFormatter } from '../../hooks/useFormatter';
import { DailyHoursFields } from './DailyHoursFields';

interface OpeningHoursFieldsProps {
  form: Form<EventFormValues>;
}

export function OpeningHoursFields({ form }: OpeningHoursFieldsProps) {
  const { t } = useTranslation('events');
  const { formatDate } = useFormatter();
  const { hasSameHours, defaultHours, hoursByDate } = form.values;
  const { error } = form.bindField('hoursByDate');
  const dates = listEventDates(form.values).slice(0, MAX_EVENT_DAY_COUNT);

  function handleDefaultChange(hours: DailyHours) {
    // Setting `hoursByDate` clears the server's error about the opening hours.
    form.setValues({ defaultHours: hours, hoursByDate });
  }

  function handleDayChange(date: string, hours: DailyHours | null) {
    form.setValues({ hoursByDate: { ...hoursByDate, [date]: hours } });
  }

  function renderDay(date: string) {
    const hours = getDailyHours(form.values, date);
    const label = formatDate(date, 'long');
    return (
      <View key={date} role="group" aria-label={label}>
        <SwitchRow
          label={label}
          description={hours ? undefined : t('detail.closed')}
          value={hours !== null}
          onChange={isOpen =>
            handleDayChange(date, isOpen ? defaultHours : null)
          }
        />
        {hours && (
          <View style={styles.dayHours}>
            <DailyHoursFields
              value={hours}
              onChange={newHours => handleDayChange(date, newHours)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <View>
      {(dates.length > 1 || !hasSameHours) && (
        <SwitchRow
          {...form.bindField('hasSameHours')}
          label={t('form.sameHours')}
        />
      )}
      {hasSameHours ? (
        <DailyHoursFields
          value={defaultHours}
          error={error}
          onChange={handleDefaultChange}
        />
      ) : (
        <FormField label={t('detail.openingHours')} error={error}>
          <RowGroup>{dates.map(renderDay)}</RowGroup>
        </FormField>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dayHours: { paddingBottom: SPACING.md } });
