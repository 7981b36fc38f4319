import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { StatusBadge } from '../../components/StatusBadge';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { deriveAppearanceStatus } from '../../domain/appearanceStatus';
import { getStartDate } from '../../domain/appearanceTimes';
import { toLocalDate, toLocalTime } from '../../domain/time';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { Appearance } from '../../types/api.types';

interface AppearanceSummaryProps {
  appearance: Appearance;
}

export function AppearanceSummary({ appearance }: AppearanceSummaryProps) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatRelativeDate, formatTimeRange } = useFormatter();
  const nowMs = useNow();
  const { truckId, timezone, checkedInAt } = appearance;
  const status = deriveAppearanceStatus(appearance, {
    nowMs,
    confirmedAtMs: nowMs,
  });
  const day = formatRelativeDate(
    getStartDate(appearance),
    toLocalDate(nowMs, timezone),
  );

  function renderBadge() {
    if (checkedInAt && ['hereNow', 'settingUp'].includes(status.kind)) {
      const time = toLocalTime(Date.parse(checkedInAt), timezone);
      return (
        <Badge
          tone="success"
          icon={faCircleCheck}
          label={t('live.hereSince', { time })}
        />
      );
    }
    return status.kind === 'upcoming' ? null : (
      <StatusBadge status={status} timezone={timezone} isShort />
    );
  }

  return (
    <Touchable
      accessibilityHint={t('titles.edit')}
      onPress={() =>
        navigation.navigate('EditAppearance', { truckId, appearance })
      }
      style={[styles.summary, { backgroundColor: colors.inset }]}
    >
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" isTabular>
          {`${day} ${formatTimeRange(appearance)}`}
        </AppText>
        {renderBadge()}
      </View>
      <AppText variant="metadata" numberOfLines={2}>
        {appearance.address}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.button },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
