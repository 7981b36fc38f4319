import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PARTICIPATION_STYLES } from '../../components/events/participationStyles';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';
import {
  countTrucksPerDay,
  ROSTER_STATES,
  selectRosterEntries,
} from '../../domain/roster';
import { useEventLabels } from '../../hooks/useEventLabels';
import type { FoodEvent } from '../../types/api.types';
import type { ParticipationState, RosterEntry } from '../../types/event.types';

const MAX_LISTED_DAY_COUNT = 7;

interface RosterCountsProps {
  event: FoodEvent;
  roster: readonly RosterEntry[];
  selectedState: ParticipationState | undefined;
  onSelectState: (state: ParticipationState | undefined) => void;
}

/** A tile per state, which also filters the list, and the confirmed trucks per day. */
export function RosterCounts({
  event,
  roster,
  selectedState,
  onSelectState,
}: RosterCountsProps) {
  const { t } = useTranslation('events');
  const { tones } = useTheme();
  const { formatEventDay } = useEventLabels();
  const days = countTrucksPerDay(event, roster);
  const hasDailyCounts =
    days.length > 1 &&
    days.length <= MAX_LISTED_DAY_COUNT &&
    days.some(day => day.truckCount > 0);

  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {ROSTER_STATES.map(state => {
          const count = selectRosterEntries(roster, state).length;
          const isSelected = state === selectedState;
          const { text, fill } = tones[PARTICIPATION_STYLES[state].tone];
          return (
            <Touchable
              key={state}
              role="checkbox"
              aria-label={t(`organised.counts.${state}`, { count })}
              aria-checked={isSelected}
              onPress={() => onSelectState(isSelected ? undefined : state)}
              style={[
                styles.tile,
                {
                  backgroundColor: fill,
                  borderColor: isSelected ? text : fill,
                },
              ]}
            >
              <AppText variant="sheetTitle" isTabular style={{ color: text }}>
                {count}
              </AppText>
              <AppText variant="badge" style={{ color: text }}>
                {t(`roster.sections.${state}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {hasDailyCounts && (
        <AppText variant="metadata" isCentered isTabular>
          {t('roster.trucksPerDay', {
            counts: days
              .map(day =>
                t('roster.dailyCount', {
                  value: day.truckCount,
                  day: formatEventDay(day.date, event),
                }),
              )
              .join(' · '),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    minWidth: '23%',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: RADII.button,
  },
});
