import { faCircle } from '@fortawesome/free-regular-svg-icons/faCircle';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { RowLabel } from '../../components/RowLabel';
import { Touchable } from '../../components/Touchable';
import { ICON_SIZES, SIZES, SPACING } from '../../constants/layout.constants';
import type { Schemas } from '../../types/api.types';

export type ReportReason = Schemas['ReportReason'];

const REASONS: readonly ReportReason[] = [
  'incorrect',
  'spam',
  'offensive',
  'illegal',
  'other',
];

interface ReasonPickerProps {
  value: ReportReason | null;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ value, onChange }: ReasonPickerProps) {
  const { t } = useTranslation('reports');

  return (
    <View role="radiogroup" aria-label={t('reason')}>
      <RowGroup>
        {REASONS.map(reason => (
          <Touchable
            key={reason}
            role="radio"
            aria-label={t(`reasons.${reason}.label`)}
            accessibilityHint={t(`reasons.${reason}.description`)}
            aria-checked={reason === value}
            onPress={() => onChange(reason)}
            style={styles.row}
          >
            <RowLabel
              label={t(`reasons.${reason}.label`)}
              description={t(`reasons.${reason}.description`)}
            />
            <Icon
              icon={reason === value ? faCircleCheck : faCircle}
              size={ICON_SIZES.lg}
              color={reason === value ? 'primary' : 'secondaryText'}
            />
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
