import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../components/OfflineBanner';
import { ScrollScreen } from '../components/Screen';
import { SPACING } from '../constants/layout.constants';
import { useArePasskeysAvailable } from '../hooks/useConfiguration';
import { useSession } from '../hooks/useSession';
import { AccountSection } from './Settings/AccountSection';
import { AlertSettingsSection } from './Settings/AlertSettingsSection';
import { CacheSection } from './Settings/CacheSection';
import { CreditsSection } from './Settings/CreditsSection';
import { HiddenTrucksSection } from './Settings/HiddenTrucksSection';
import { LegalSection } from './Settings/LegalSection';
import { PasskeysSection } from './Settings/PasskeysSection';
import { SearchAreaSection } from './Settings/SearchAreaSection';
import { ThemeSection } from './Settings/ThemeSection';

export function SettingsScreen() {
  const { isSignedIn } = useSession();
  const arePasskeysAvailable = useArePasskeysAvailable();

  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <OfflineBanner />
      <SearchAreaSection />
      <AlertSettingsSection />
      <ThemeSection />
      <HiddenTrucksSection />
      <AccountSection />
      {isSignedIn && arePasskeysAvailable && <PasskeysSection />}
      <CacheSection />
      <LegalSection />
      <CreditsSection />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
});
