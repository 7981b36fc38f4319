import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { AppText } from './AppText';

/** The delay keeps the label from flickering on a fast connection. */
const ENTERING_ANIMATION = FadeIn.delay(500);

interface UpdatingLabelProps {
  style?: StyleProp<ViewStyle>;
}

/** Shown beside cached data while a sync runs. */
export function UpdatingLabel({ style }: UpdatingLabelProps) {
  const { t } = useTranslation();
  const { isUpdating } = useSyncStatus();

  if (!isUpdating) {
    return null;
  }
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={style}>
      <AppText variant="metadata" numberOfLines={1}>
        {t('updating')}
      </AppText>
    </Animated.View>
  );
}
