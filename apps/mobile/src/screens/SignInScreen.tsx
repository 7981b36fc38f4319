import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../hooks/useToast';
import type { Account } from '../services/session.service';
import type { RootStackScreenProps } from '../types/navigation.types';
import { CodeStep } from './SignIn/CodeStep';
import { EmailStep } from './SignIn/EmailStep';
import type { CodeRequest } from './SignIn/useCodeEntry';

export function SignInScreen({
  navigation,
  route,
}: RootStackScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const { showToast } = useToast();
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const [previousEmail, setPreviousEmail] = useState('');

  function handleSignedIn({ email }: Account) {
    showToast(t('signIn.success', { email }));
    // The user may have left while the request was running.
    if (!navigation.isFocused()) {
      return;
    }
    if (route.params) {
      navigation.replace(route.params.nextRouteName);
    } else {
      navigation.goBack();
    }
  }

  function handleCodeRequested(request: CodeRequest) {
    setPreviousEmail(request.email);
    setCodeRequest(request);
  }

  return codeRequest ? (
    <CodeStep
      request={codeRequest}
      onChangeEmail={() => setCodeRequest(null)}
      onSignedIn={handleSignedIn}
    />
  ) : (
    <EmailStep
      initialEmail={previousEmail}
      onCodeRequested={handleCodeRequested}
      onSignedIn={handleSignedIn}
    />
  );
}
