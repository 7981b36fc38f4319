import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DAYS_AHEAD } from '../../domain/appearanceTimes';
import { resolveFilterDate } from '../../domain/filters';
import { addDays } from '../../domain/time';
import { useFilters } from '../../hooks/useFilters';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { ActionMenu } from '../ActionMenu';
import { Chip } from '../Chip';
import { DateTimeDialog } from '../DateTimeDialog';

interface DateChipProps {
  isFloating?: boolean;
}

export function DateChip({ isFloating }: DateChipProps) {
  const { t } = useTranslation('discovery');
  const { filters, updateFilters } = useFilters();
  const { formatDate, formatRelativeDate } = useFormatter();
  const [overlay, setOverlay] = useState<'menu' | 'picker' | null>(null);
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const date = resolveFilterDate(filters, today);
  const label = formatRelativeDate(date, today);

  function selectDate(selectedDate: string) {
    setOverlay(null);
    updateFilters({ date: selectedDate > today ? selectedDate : null });
  }

  const dayActions = [today, tomorrow].map(day => ({
    label: formatRelativeDate(day, today),
    description: formatDate(day, 'long'),
    icon: faCalendarDay,
    isSelected: day === date,
    onPress: () => selectDate(day),
  }));
  const pickAction = {
    label: t('date.pick'),
    description: date > tomorrow ? formatDate(date, 'long') : undefined,
    icon: faCalendarDays,
    isSelected: date > tomorrow,
    onPress: () => setOverlay('picker'),
  };

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('date.change', { date: label })}
        icon={faCalendarDay}
        trailingIcon={faChevronDown}
        isSelected={date !== today}
        isFloating={isFloating}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionMenu
          title={t('date.title')}
          actions={[...dayActions, pickAction]}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'picker' && (
        <DateTimeDialog
          mode="date"
          title={t('date.pick')}
          value={date}
          minimumDate={today}
          maximumDate={addDays(today, MAX_DAYS_AHEAD)}
          onConfirm={selectDate}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}
