import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout.constants';
import { AppText } from '../AppText';
import { Icon, type IconDefinition } from '../Icon';
import { Touchable } from '../Touchable';
import { FormField, type FieldProps } from './FormField';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export interface PickerFieldProps extends FieldProps {
  /** The current value as displayed, or undefined for none. */
  text: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  /** Marks the box for an error that is displayed elsewhere, such as below a row of fields. */
  isInvalid?: boolean;
  isDisabled?: boolean;
}

/** A field that opens a picker or a menu. */
export function PickerField({
  text,
  placeholder,
  onPress,
  icon,
  trailingIcon,
  isInvalid = false,
  isDisabled,
  ...fieldProps
}: PickerFieldProps) {
  const boxStyle = useFieldBoxStyle({
    isInvalid: isInvalid || fieldProps.error !== undefined,
    isFocused: false,
  });

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FormField {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text ?? placeholder}`}
        disabled={isDisabled}
        onPress={handlePress}
        style={boxStyle}
      >
        {icon && <Icon icon={icon} />}
        <AppText
          variant="control"
          color={text === undefined ? 'secondaryText' : 'text'}
          style={styles.text}
        >
          {text ?? placeholder}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color="secondaryText" />}
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: SPACING.sm },
});
