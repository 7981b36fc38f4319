import { ActivityIndicator } from 'react-native';

import { GroupedRow } from '../../components/GroupedRow';
import type { RowLabelProps } from '../../components/RowLabel';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';

interface OnlineActionRowProps extends RowLabelProps {
  isBusy: boolean;
  onPress: () => void;
}

/** A row whose action needs the server. Offline it is disabled, and its group's footer says why. */
export function OnlineActionRow({ isBusy, ...rowProps }: OnlineActionRowProps) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();

  return (
    <GroupedRow
      {...rowProps}
      isDisabled={isOffline || isBusy}
      trailing={
        isBusy && <ActivityIndicator aria-hidden color={colors.secondaryText} />
      }
    />
  );
}
