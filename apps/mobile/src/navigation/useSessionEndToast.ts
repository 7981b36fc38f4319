import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../hooks/useToast';
import { navigationRef } from './navigationRef';

/** Says why the user is signed out, on whichever screen they are. */
export function useSessionEndToast(): void {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const { showToast } = useToast();

  useEffect(() => {
    const signInAction = {
      label: t('signIn.title'),
      onPress: () => navigationRef.navigate('SignIn'),
    };
    return session.subscribeToAccountChange(({ endReason }) => {
      if (endReason) {
        showToast(t(`sessionEnded.${endReason}`), {
          action: endReason === 'expired' ? signInAction : undefined,
        });
      }
    });
  }, [session, showToast, t]);
}
