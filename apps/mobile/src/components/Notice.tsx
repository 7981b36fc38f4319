import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../types/theme.types';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { messageRowStyles } from './messageRow.styles';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconDefinition;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message beside content, such as a missing permission or a failed save. */
export function Notice({
  message,
  tone = 'info',
  icon = faCircleInfo,
  action,
  style,
}: NoticeProps) {
  const { text, fill } = useTheme().tones[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon icon={icon} fill={text} />
      <View style={messageRowStyles.content}>
        <AppText
          variant="metadata"
          style={[messageRowStyles.message, { color: text }]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={messageRowStyles.action}
          >
            <AppText
              variant="label"
              style={[styles.actionLabel, { color: text }]}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
