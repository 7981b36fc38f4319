import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SIZES, SPACING } from '../constants/layout.constants';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon, type IconDefinition } from './Icon';
import { ModalSheet } from './ModalSheet';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

/** iOS drops a dialog, picker or share sheet that is presented while the menu is being dismissed. */
const DISMISSAL_DELAY_MS = 100;

export interface MenuAction {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconDefinition;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Set on every action of a menu that selects one value. */
  isSelected?: boolean;
}

interface ActionMenuProps {
  title: string;
  message?: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** Presented while mounted. Calls `onClose` before the selected action. */
export function ActionMenu({
  title,
  message,
  actions,
  onClose,
}: ActionMenuProps) {
  function handleSelect(action: MenuAction) {
    onClose();
    setTimeout(() => action.onPress(), DISMISSAL_DELAY_MS);
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      {message !== undefined && (
        <AppText color="secondaryText" style={styles.message}>
          {message}
        </AppText>
      )}
      {actions.map((action, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Touchable
            role={action.isSelected === undefined ? 'button' : 'radio'}
            aria-label={action.label}
            accessibilityHint={action.description}
            aria-checked={action.isSelected}
            disabled={action.isDisabled}
            onPress={() => handleSelect(action)}
            style={styles.action}
          >
            {action.icon && (
              <View style={styles.icon}>
                <Icon
                  icon={action.icon}
                  size={ICON_SIZES.lg}
                  color={action.isDestructive ? 'error' : 'primary'}
                />
              </View>
            )}
            <RowLabel
              label={action.label}
              description={action.description}
              isDestructive={action.isDestructive}
            />
            {action.isSelected && <Icon icon={faCheck} color="primary" />}
          </Touchable>
        </Fragment>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingBottom: SPACING.sm },
  action: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  icon: { width: SPACING.xl, alignItems: 'center' },
});
