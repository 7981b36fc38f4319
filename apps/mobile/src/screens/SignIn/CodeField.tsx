import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FormField } from '../../components/form/FormField';
import { useFieldBoxStyle } from '../../components/form/useFieldBoxStyle';
import { OPACITIES, SIZES, SPACING } from '../../constants/layout.constants';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { CODE_LENGTH } from './useCodeEntry';

interface DigitBoxProps {
  digit: string;
  isFocused: boolean;
  isInvalid: boolean;
}

function DigitBox({ digit, isFocused, isInvalid }: DigitBoxProps) {
  const boxStyle = useFieldBoxStyle({ isFocused, isInvalid });

  return (
    <View style={[boxStyle, styles.box, isFocused && styles.focusedBox]}>
      <AppText
        variant="pageTitle"
        isTabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {digit}
      </AppText>
    </View>
  );
}

interface CodeFieldProps {
  value: string;
  onChange: (text: string) => void;
  error: string | undefined;
  isDisabled: boolean;
}

/** One invisible input lies over the boxes, so autofill, paste and screen readers see one field. */
export function CodeField({
  value,
  onChange,
  error,
  isDisabled,
}: CodeFieldProps) {
  const { t } = useTranslation('account');
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('signIn.codeLabel');

  return (
    <FormField label={label} error={error} isFocused={isFocused}>
      <View style={isDisabled && styles.disabled}>
        <View aria-hidden style={styles.boxes}>
          {range(CODE_LENGTH).map(index => (
            <DigitBox
              key={index}
              digit={value.charAt(index)}
              isFocused={isFocused && !isDisabled && index === value.length}
              isInvalid={error !== undefined && value === ''}
            />
          ))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          caretHidden
          readOnly={isDisabled}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: SIZES.logo,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  focusedBox: { borderWidth: 2 },
  disabled: { opacity: OPACITIES.disabled },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
