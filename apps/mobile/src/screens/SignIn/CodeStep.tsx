import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SIZES } from '../../constants/layout.constants';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { hasStatus } from '../../services/api/errors';
import type { Account } from '../../services/session.service';
import { CodeField } from './CodeField';
import { SignInLayout } from './SignInLayout';
import { CODE_LENGTH, useCodeEntry, type CodeRequest } from './useCodeEntry';

interface CodeStepProps {
  request: CodeRequest;
  onChangeEmail: () => void;
  onSignedIn: (account: Account) => void;
}

export function CodeStep({
  request,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps) {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const entry = useCodeEntry(request, onSignedIn);
  const { code, error, refusal, waitSeconds } = entry;
  const isCodeRefused = hasStatus(error, 400);
  const remainingAttempts = isCodeRefused
    ? error.body.details?.remainingAttempts
    : undefined;
  const errorMessage = remainingAttempts
    ? t('signIn.codeIncorrect', { count: remainingAttempts })
    : getErrorMessage(error);

  return (
    <SignInLayout
      introduction={{
        illustration: 'envelope',
        title: t('signIn.codeHeading'),
        message: t('signIn.codeMessage', { email: request.email }),
      }}
      errorMessage={error && !isCodeRefused ? errorMessage : undefined}
      submitButton={
        <Button
          label={t('signIn.submitCode')}
          isBusy={entry.isVerifying}
          isDisabled={isOffline || code.length < CODE_LENGTH}
          onPress={entry.submitCode}
        />
      }
    >
      <CodeField
        value={code}
        onChange={entry.changeCode}
        error={isCodeRefused ? errorMessage : undefined}
        isDisabled={refusal === 'address_locked'}
      />
      {refusal && (
        <Notice
          tone={refusal === 'address_locked' ? 'danger' : 'warning'}
          icon={faLock}
          message={t(`signIn.refusals.${refusal}`, {
            count: Math.ceil(waitSeconds / 60),
          })}
        />
      )}
      <View>
        {!refusal && waitSeconds > 0 && (
          <View style={styles.countdown}>
            <AppText color="secondaryText" isCentered isTabular>
              {t('signIn.resendCountdown', { seconds: waitSeconds })}
            </AppText>
          </View>
        )}
        {waitSeconds === 0 && (
          <Button
            variant="plain"
            label={t('signIn.resendCode')}
            isBusy={entry.isResending}
            isDisabled={isOffline}
            onPress={entry.resendCode}
          />
        )}
        <Button
          variant="plain"
          label={t('signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: SIZES.button, justifyContent: 'center' },
});
