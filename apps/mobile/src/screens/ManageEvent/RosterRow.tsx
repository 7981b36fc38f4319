import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { InsetDivider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { TruckRow } from '../../components/TruckRow';
import { SPACING } from '../../constants/layout.constants';
import { useEventLabels } from '../../hooks/useEventLabels';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { FoodEvent } from '../../types/api.types';
import type { RosterEntry } from '../../types/event.types';
import { useRosterAction } from './useRosterAction';

const MENU_ACTIONS = {
  accepted: 'remove',
  invited: 'withdraw',
  declined: 'inviteAgain',
} as const;

interface RosterRowProps {
  event: FoodEvent;
  entry: RosterEntry;
  isEditable: boolean;
}

export function RosterRow({ event, entry, isEditable }: RosterRowProps) {
  const { truck, state, dates, declinedBy } = entry;
  const { t } = useTranslation('events');
  const { formatAttendedDays } = useEventLabels();
  const { runAction, isPending } = useRosterAction(event.id, truck);
  const isDisabled = useIsOffline() || isPending;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name } = truck;

  function getDetail(): string | undefined {
    if (declinedBy) {
      return t(`roster.declinedBy.${declinedBy}`);
    }
    return isEditable && state === 'accepted' && dates.length === 0
      ? t('dates.noDays')
      : formatAttendedDays(dates, event);
  }

  function renderButtons() {
    return state === 'requested' ? (
      <View style={styles.buttons}>
        <IconButton
          icon={faXmark}
          label={t('roster.decline.label', { name })}
          variant="filled"
          isDisabled={isDisabled}
          onPress={() => void runAction('decline')}
        />
        <IconButton
          icon={faCheck}
          label={t('roster.accept.label', { name })}
          variant="tinted"
          isDisabled={isDisabled}
          onPress={() => void runAction('accept')}
        />
      </View>
    ) : (
      <IconButton
        icon={faEllipsis}
        label={t('roster.moreActions', { name })}
        isDisabled={isDisabled}
        onPress={() => setIsMenuOpen(true)}
      />
    );
  }

  return (
    <>
      <TruckRow
        truck={truck}
        metadataSuffix={getDetail()}
        trailing={isEditable ? renderButtons() : <View />}
      />
      <InsetDivider />
      {isMenuOpen && state !== 'requested' && (
        <ActionMenu
          title={name}
          actions={[
            {
              label: t(`roster.${MENU_ACTIONS[state]}.action`),
              isDestructive: state !== 'declined',
              onPress: () => void runAction(MENU_ACTIONS[state]),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginLeft: SPACING.xs,
    marginRight: SPACING.md,
  },
});
