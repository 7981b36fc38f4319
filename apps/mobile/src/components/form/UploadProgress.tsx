import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface UploadProgressProps {
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function UploadProgress({ progress, onCancel }: UploadProgressProps) {
  const { t } = useTranslation('trucks');
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);

  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={t('image.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <AppText variant="metadata" isTabular>
          {t('image.progress', { percent })}
        </AppText>
        <View style={[styles.track, { backgroundColor: colors.track }]}>
          <View
            style={{ width: `${percent}%`, backgroundColor: colors.primary }}
          />
        </View>
      </View>
      <IconButton
        icon={faXmark}
        label={t('image.cancelUpload')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progress: { flex: 1, gap: SPACING.xs },
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: RADII.full,
    overflow: 'hidden',
  },
});
