import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from '../types/device.types';

export const dialogs: Dialogs = {
  showDialog: ({ title, message, actions, cancelLabel }) =>
    new Promise(resolve => {
      const handleCancel = () => resolve(null);
      const actionButtons = actions.map(
        ({ value, label, isDestructive }): AlertButton => ({
          text: label,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(value),
        }),
      );
      Alert.alert(
        title,
        message,
        // Android assigns roles by position: the last button is the positive one.
        [
          { text: cancelLabel, style: 'cancel', onPress: handleCancel },
          ...actionButtons,
        ],
        { cancelable: true, onDismiss: handleCancel },
      );
    }),
};
