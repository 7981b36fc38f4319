import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import type { IconDefinition } from '../../components/Icon';
import { SPACING } from '../../constants/layout.constants';
import {
  listDelayOptions,
  listLiveActions,
  type LiveAction,
} from '../../domain/liveActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import type { Appearance } from '../../types/api.types';
import { useLiveActions } from './useLiveActions';

/** These actions fill a row; the others share one. */
const WIDE_ACTION_ICONS: Partial<Record<LiveAction, IconDefinition>> = {
  checkIn: faLocationDot,
  sellOut: faBan,
  restock: faUtensils,
};

interface LiveActionsProps {
  appearance: Appearance;
}

export function LiveActions({ appearance }: LiveActionsProps) {
  const { t } = useTranslation('schedule');
  const nowMs = useNow();
  const isOffline = useIsOffline();
  const { performAction, toggleDelay, isPending } = useLiveActions(appearance);
  const actions = listLiveActions(appearance, nowMs);
  const delayOptions = listDelayOptions(appearance, nowMs);
  const isDisabled = isOffline || isPending;

  if (actions.length === 0) {
    return null;
  }

  function selectVariant(action: LiveAction) {
    if (action === 'cancel') {
      return 'destructive';
    }
    return action === actions[0] ? 'primary' : 'secondary';
  }

  return (
    <View style={styles.container}>
      {delayOptions.length > 0 && (
        <View style={styles.delays}>
          <AppText variant="label" style={styles.delayLabel}>
            {t('live.runningLate')}
          </AppText>
          <View style={styles.chips}>
            {delayOptions.map(({ minutes, delayMinutes }) => (
              <Chip
                key={minutes}
                role="checkbox"
                label={t('live.delay', { minutes })}
                accessibilityLabel={t('live.delayLabel', { minutes })}
                isSelected={appearance.delayMinutes === delayMinutes}
                isDisabled={isDisabled}
                onPress={() => toggleDelay(delayMinutes)}
              />
            ))}
          </View>
        </View>
      )}
      <View style={styles.buttons}>
        {actions.map(action => (
          <Button
            key={action}
            label={t(`live.actions.${action}`)}
            icon={WIDE_ACTION_ICONS[action]}
            variant={selectVariant(action)}
            isDisabled={isDisabled}
            onPress={() => performAction(action)}
            style={WIDE_ACTION_ICONS[action] ? styles.wide : styles.narrow}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  delays: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  delayLabel: { flexGrow: 1, paddingRight: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wide: { width: '100%' },
  narrow: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: SPACING.sm },
});
