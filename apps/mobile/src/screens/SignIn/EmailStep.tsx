import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { useServices } from '../../contexts/ServicesContext';
import { Type } from '../../domain/typebox';
import { useArePasskeysAvailable } from '../../hooks/useConfiguration';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { PasskeyCeremonyError } from '../../services/account.service';
import type { Account } from '../../services/session.service';
import { LabelledDivider } from './LabelledDivider';
import { SignInLayout } from './SignInLayout';
import { requestCode, type CodeRequest } from './useCodeEntry';

const emailSchema = Type.Object({
  email: Type.String({ pattern: '^[^\\s@]+@[^\\s@]+\\.[^\\s@]+$' }),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeRequested: (request: CodeRequest) => void;
  onSignedIn: (account: Account) => void;
}

export function EmailStep({
  initialEmail,
  onCodeRequested,
  onSignedIn,
}: EmailStepProps) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const arePasskeysAvailable = useArePasskeysAvailable();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const passkeySignIn = useMutation({
    mutationFn: account.signInWithPasskey,
    onSuccess: signedInAccount => {
      if (signedInAccount) {
        onSignedIn(signedInAccount);
      }
    },
  });
  const form = useForm({
    schema: emailSchema,
    schemaMessages: { email: t('signIn.emailInvalid') },
    initialValues: { email: initialEmail },
    onSubmit: ({ email }) => {
      passkeySignIn.reset();
      return requestCode(account, email);
    },
    onSaved: onCodeRequested,
  });
  // Without onBlur, choosing the passkey instead does not mark the empty field as invalid.
  const { value, onChange, error } = form.bindField('email');

  function getPasskeyErrorMessage(passkeyError: Error): string {
    return passkeyError instanceof PasskeyCeremonyError
      ? t('passkeys.signInFailed')
      : getErrorMessage(passkeyError);
  }

  return (
    <SignInLayout
      introduction={{
        illustration: 'key',
        title: t('signIn.emailHeading'),
        message: t('signIn.emailMessage'),
      }}
      errorMessage={
        passkeySignIn.error
          ? getPasskeyErrorMessage(passkeySignIn.error)
          : form.submitError
      }
      submitButton={
        <Button
          label={t('signIn.sendCode')}
          isBusy={form.isSubmitting}
          isDisabled={isOffline}
          onPress={form.submit}
        />
      }
    >
      <TextField
        {...{ value, onChange, error }}
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.isSubmitting ? undefined : form.submit}
      />
      {arePasskeysAvailable && (
        <>
          <LabelledDivider label={t('signIn.or')} />
          <Button
            variant="secondary"
            icon={faKey}
            label={t('signIn.usePasskey')}
            isBusy={passkeySignIn.isPending}
            isDisabled={isOffline}
            onPress={passkeySignIn.mutate}
          />
        </>
      )}
    </SignInLayout>
  );
}
