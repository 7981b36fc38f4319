import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SPACING } from '../../constants/layout.constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <Icon icon={faCircleExclamation} size={ICON_SIZES.sm} color="error" />
      <AppText variant="metadata" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flex: 1 },
});
