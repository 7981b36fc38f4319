import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { RADII, SPACING } from '../../constants/layout.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { createScheduleSummaryQuery } from '../../services/operatorScheduleQueries';
import { AppearanceSummary } from './AppearanceSummary';
import { ExtensionOffer } from './ExtensionOffer';
import { LiveActions } from './LiveActions';

const SKELETON_HEIGHT = 64;

interface LiveStatusCardProps {
  truckId: string;
}

/** A truck's current or next appearance with its one-tap actions. Goes inside a Card. */
export function LiveStatusCard({ truckId }: LiveStatusCardProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const { api } = useServices();
  const isOffline = useIsOffline();
  const summary = useQuery(createScheduleSummaryQuery(api, truckId));
  const nowMs = useNow();
  const { refetch } = summary;
  const end = summary.data?.nextAppearance?.end;
  const hasEnded = end !== undefined && Date.parse(end) <= nowMs;

  useEffect(() => {
    if (hasEnded) {
      void refetch();
    }
  }, [hasEnded, refetch]);

  if (summary.data === undefined) {
    return summary.isError ? (
      <Notice
        tone="neutral"
        message={t('live.loadFailed')}
        action={{
          label: t('common:actions.retry'),
          onPress: () => void refetch(),
        }}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock height={SKELETON_HEIGHT} borderRadius={RADII.button} />
      </Skeleton>
    );
  }

  const { nextAppearance, endingSeries } = summary.data;
  return (
    <View style={styles.content}>
      {nextAppearance ? (
        <>
          <AppearanceSummary appearance={nextAppearance} />
          <LiveActions appearance={nextAppearance} />
        </>
      ) : (
        <>
          <AppText color="secondaryText">{t('live.empty')}</AppText>
          <Button
            label={t('add')}
            icon={faPlus}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('EditAppearance', { truckId })}
          />
        </>
      )}
      {!isOffline && <ExtensionOffer lastAppearances={endingSeries} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
