import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DateTile } from '../../components/DateTile';
import { Divider } from '../../components/Divider';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { SIZES, SPACING } from '../../constants/layout.constants';
import {
  groupUpcomingByDay,
  type TruckProfile,
} from '../../domain/truckProfile';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { ScheduleRow } from './ScheduleRow';

/** Keeps the menu within reach of a truck with a long schedule. */
const COLLAPSED_DAY_COUNT = 4;

const toMonth = (date: string) => date.slice(0, 'YYYY-MM'.length);

interface ScheduleSectionProps {
  profile: TruckProfile;
  isComplete: boolean;
  hasRefreshFailed: boolean;
}

export function ScheduleSection({
  profile,
  isComplete,
  hasRefreshFailed,
}: ScheduleSectionProps) {
  const { t } = useTranslation(['profile', 'format']);
  const { formatDate } = useFormatter();
  const nowMs = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const days = groupUpcomingByDay(profile.appearances, nowMs);
  const visibleDays = isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT);

  if (days.length === 0) {
    return (
      <View style={styles.empty}>
        {isComplete || hasRefreshFailed ? (
          <AppText color="secondaryText">
            {t(isComplete ? 'noAppearances' : 'noSavedAppearances')}
          </AppText>
        ) : (
          <Skeleton>
            <SkeletonBlock height={SIZES.field} />
          </Skeleton>
        )}
      </View>
    );
  }

  return (
    <>
      {visibleDays.map(({ date, today, appearances }, index) => (
        <Fragment key={date}>
          {toMonth(date) !== toMonth(days[index - 1]?.date ?? today) && (
            <AppText
              role="heading"
              variant="label"
              color="secondaryText"
              style={styles.month}
            >
              {formatDate(date, 'monthYear')}
            </AppText>
          )}
          <View style={styles.day}>
            <View
              accessible
              role="heading"
              aria-label={formatDate(date, 'long')}
            >
              <DateTile
                caption={
                  date === today
                    ? t('format:today')
                    : formatDate(date, 'weekdayShort')
                }
                date={date}
              />
            </View>
            <View style={styles.appearances}>
              {appearances.map(appearance => (
                <ScheduleRow
                  key={appearance.id}
                  appearance={appearance}
                  truckName={profile.truck.name}
                  statusClock={{ nowMs, confirmedAtMs: profile.confirmedAtMs }}
                />
              ))}
            </View>
          </View>
          <Divider />
        </Fragment>
      ))}
      {visibleDays.length < days.length && (
        <Button
          label={t('showAllDays', { value: days.length })}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  month: { paddingTop: SPACING.md },
  day: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  appearances: { flex: 1, gap: SPACING.md },
});
