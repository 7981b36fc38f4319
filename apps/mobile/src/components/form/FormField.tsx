import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../AppText';
import { FieldError } from './FieldError';
import { useFieldTracker } from './FormScrollView';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FormFieldProps extends FieldProps {
  /** Shown opposite the label, such as a character count. */
  annotation?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, hint and error around a control. */
export function FormField({
  label,
  isOptional,
  hint,
  error,
  annotation,
  isFocused,
  style,
  children,
}: FormFieldProps) {
  const { t } = useTranslation();
  const tracker = useFieldTracker();
  const fieldRef = useRef<View>(null);
  const isInvalid = error !== undefined;

  useEffect(() => {
    if (isFocused && fieldRef.current) {
      return tracker?.trackFocusedField(fieldRef.current);
    }
  }, [isFocused, tracker]);

  useEffect(() => {
    if (isInvalid && fieldRef.current) {
      return tracker?.trackInvalidField(fieldRef.current);
    }
  }, [isInvalid, tracker]);

  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {isOptional ? t('form.optionalLabel', { label }) : label}
        </AppText>
        {annotation !== undefined && (
          <AppText variant="metadata" isTabular>
            {annotation}
          </AppText>
        )}
      </View>
      {children}
      {isInvalid && <FieldError message={error} />}
      {!isInvalid && hint !== undefined && (
        <AppText variant="metadata">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row' },
  label: { flex: 1 },
});
