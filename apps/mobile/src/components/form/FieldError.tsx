import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SPACING } from '../../constants/layout.constants';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps) {
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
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
