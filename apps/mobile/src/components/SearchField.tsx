import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { RADII, SIZES, SPACING } from '../constants/layout.constants';
import { SHADOWS } from '../constants/theme.constants';
import {
  COMPACT_MAX_FONT_SCALE,
  TYPOGRAPHY,
} from '../constants/typography.constants';
import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

export interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
  /** For a field over a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
  isFloating,
  style,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();

  return (
    <View
      style={[
        styles.field,
        isFloating && styles.floating,
        { backgroundColor: isFloating ? colors.card : colors.surface },
        style,
      ]}
    >
      <Icon icon={faMagnifyingGlass} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={colorScheme}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={faCircleXmark}
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.button,
  },
  floating: { borderRadius: RADII.full, boxShadow: SHADOWS.floating },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    fontSize: TYPOGRAPHY.control.fontSize,
  },
});
