import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { GroupedRow } from '../../components/GroupedRow';
import type { RowLabelProps } from '../../components/RowLabel';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';

interface OnlineActionRowProps extends RowLabelProps {
  isBusy: boolean;
  onPress: () => void;
}

/** A row whose action needs the server. Offline it is disabled and says why. */
export function OnlineActionRow({ isBusy, ...rowProps }: OnlineActionRowProps) {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const isOffline = useIsOffline();

  return (
    <GroupedRow
      {...rowProps}
      description={isOffline ? t('needsConnection') : undefined}
      isDisabled={isOffline || isBusy}
      trailing={
        isBusy && <ActivityIndicator aria-hidden color={colors.secondaryText} />
      }
    />
  );
}
