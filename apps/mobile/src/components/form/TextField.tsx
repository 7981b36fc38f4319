import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { SPACING } from '../../constants/layout.constants';
import { TYPOGRAPHY } from '../../constants/typography.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconDefinition } from '../Icon';
import { FormField, type FieldProps } from './FormField';
import { useFieldBoxStyle } from './useFieldBoxStyle';

interface TextFieldProps
  extends
    FieldProps,
    Omit<
      TextInputProps,
      'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
    > {
  ref?: Ref<TextInput>;
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  icon?: IconDefinition;
  trailing?: ReactNode;
  /** Shows a character count. Unlike `maxLength`, it does not cut pasted text. */
  characterLimit?: number;
  /** Shown below the input and kept above the keyboard with it, such as suggestions. */
  children?: ReactNode;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  style,
  value,
  onChange,
  onFocus,
  onBlur,
  icon,
  trailing,
  characterLimit,
  children,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({
    isInvalid: error !== undefined,
    isFocused,
  });
  const annotation =
    characterLimit === undefined
      ? undefined
      : `${value.length}/${characterLimit}`;

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FormField
      {...{ label, isOptional, hint, error, annotation, isFocused, style }}
    >
      <View style={boxStyle}>
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={colorScheme}
          {...inputProps}
          value={value}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {trailing}
      </View>
      {children}
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: TYPOGRAPHY.control.fontSize,
  },
  multiline: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
});
