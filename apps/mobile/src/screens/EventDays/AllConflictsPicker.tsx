import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ChipPicker } from '../../components/form/ChipPicker';
import { FormField } from '../../components/form/FormField';
import {
  getDayChoice,
  setDayChoices,
  type DayChoice,
} from '../../domain/daySelection';
import type { DayAvailability, DaySelection } from '../../types/event.types';

const MIN_CONFLICTING_DAY_COUNT = 3;

interface AllConflictsPickerProps {
  days: readonly DayAvailability[];
  selection: DaySelection;
  onChange: (selection: DaySelection) => void;
}

/** Resolves every conflict at once. Renders nothing for a few of them. */
export function AllConflictsPicker({
  days,
  selection,
  onChange,
}: AllConflictsPickerProps) {
  const { t } = useTranslation('events');
  const conflictingDays = days.filter(day => day.conflicts.length > 0);
  const choices = uniq(
    conflictingDays.map(day => getDayChoice(selection, day)),
  );

  if (conflictingDays.length < MIN_CONFLICTING_DAY_COUNT) {
    return null;
  }
  return (
    <FormField
      label={t('days.allConflicts', { count: conflictingDays.length })}
    >
      <ChipPicker<DayChoice | undefined>
        options={[
          { value: 'attend', label: t('days.replaceAll') },
          { value: 'skip', label: t('days.skipAll') },
        ]}
        value={choices.length === 1 ? choices[0] : undefined}
        onChange={choice =>
          onChange(
            setDayChoices(selection, conflictingDays, choice === 'attend'),
          )
        }
      />
    </FormField>
  );
}
