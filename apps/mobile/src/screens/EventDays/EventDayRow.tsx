import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipPicker } from '../../components/form/ChipPicker';
import { FormField } from '../../components/form/FormField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { GroupedRow } from '../../components/GroupedRow';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../constants/layout.constants';
import type { DayChoice } from '../../domain/daySelection';
import { formatOpeningHours } from '../../domain/eventLabels';
import { getLocationName } from '../../domain/locationName';
import { useFormatter } from '../../hooks/useFormatter';
import type { FoodEvent } from '../../types/api.types';
import type { DayAvailability } from '../../types/event.types';

interface EventDayRowProps {
  event: FoodEvent;
  day: DayAvailability;
  choice: DayChoice;
  /** Shown while `choice` is unresolved. */
  conflictError: string | undefined;
  onChange: (isAttending: boolean) => void;
}

export function EventDayRow({
  event,
  day,
  choice,
  conflictError,
  onChange,
}: EventDayRowProps) {
  const { t } = useTranslation('events');
  const { formatDate, formatTimeRange } = useFormatter();
  const hours = event.openingHours.find(({ date }) => date === day.date);
  const labelProps = {
    label: formatDate(day.date, 'long'),
    description: hours && formatOpeningHours(hours),
  };

  if (day.conflicts.length === 0) {
    return (
      <SwitchRow
        {...labelProps}
        value={choice === 'attend'}
        onChange={onChange}
      />
    );
  }
  return (
    <View role="group" aria-label={labelProps.label} style={styles.day}>
      <GroupedRow {...labelProps} />
      <View style={styles.conflicts}>
        {day.conflicts.map(conflict => (
          <Notice
            key={conflict.id}
            tone="warning"
            icon={faTriangleExclamation}
            message={t('days.conflict', {
              location: getLocationName(conflict),
              time: formatTimeRange(conflict),
            })}
          />
        ))}
        <FormField
          label={t('days.conflictQuestion')}
          error={choice === 'unresolved' ? conflictError : undefined}
        >
          <ChipPicker<DayChoice>
            options={[
              {
                value: 'attend',
                label: t('days.replace', { count: day.conflicts.length }),
              },
              { value: 'skip', label: t('days.skip') },
            ]}
            value={choice}
            onChange={newChoice => onChange(newChoice === 'attend')}
          />
        </FormField>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  conflicts: { gap: SPACING.sm },
});
