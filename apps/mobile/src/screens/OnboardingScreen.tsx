import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { PermissionNotice } from '../components/PermissionNotice';
import { Screen } from '../components/Screen';
import { SPACING } from '../constants/layout.constants';
import { useServices } from '../contexts/ServicesContext';
import { useBottomInset } from '../hooks/useBottomInset';
import type { PositionRequestResult } from '../services/location.service';
import { OnboardingArtwork } from './Onboarding/OnboardingArtwork';

/** Shown instead of the tabs until there is a search location. */
export function OnboardingScreen() {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { location } = useServices();
  const bottomInset = useBottomInset();
  const [requestStatus, setRequestStatus] = useState<
    PositionRequestResult | 'idle' | 'pending'
  >('idle');
  const isDenied = requestStatus === 'denied' || requestStatus === 'blocked';

  async function handleUseLocation() {
    setRequestStatus('pending');
    setRequestStatus(await location.selectPosition());
  }

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + SPACING.xl },
        ]}
      >
        <OnboardingArtwork />
        <View style={styles.block}>
          <AppText role="heading" variant="display" isCentered>
            {t('onboarding.title')}
          </AppText>
          <AppText variant="control" color="secondaryText" isCentered>
            {t('onboarding.message')}
          </AppText>
        </View>
        <View style={[styles.block, styles.actions]}>
          {isDenied && <PermissionNotice message={t('location.denied')} />}
          {requestStatus === 'unavailable' && (
            <Notice tone="warning" message={t('location.unavailable')} />
          )}
          <Button
            label={t('onboarding.useLocation')}
            icon={faLocationArrow}
            variant={isDenied ? 'secondary' : 'primary'}
            isBusy={requestStatus === 'pending'}
            onPress={() => void handleUseLocation()}
          />
          <Button
            label={t('location.chooseHomeTown')}
            variant={isDenied ? 'primary' : 'secondary'}
            onPress={() =>
              navigation.navigate('TownSearch', { purpose: 'homeTown' })
            }
          />
          <AppText variant="metadata" isCentered>
            {t('onboarding.privacy')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  block: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  actions: { marginTop: 32 },
});
