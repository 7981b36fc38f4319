import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../Button';
import { KeyboardAvoidingScreen } from '../KeyboardAvoidingScreen';
import { Notice } from '../Notice';
import { OfflineEditNotice } from '../OfflineEditNotice';
import { PinnedFooter } from '../PinnedFooter';
import { FormScrollView } from './FormScrollView';
import { useDiscardPrompt } from './useDiscardPrompt';
import type { FormStatus } from './useForm';

interface FormScreenProps {
  form: FormStatus;
  submitLabel?: string;
  /** Blocks submission for a reason that the form shows itself, such as a running upload. */
  isSubmitDisabled?: boolean;
  hasDiscardPrompt?: boolean;
  children: ReactNode;
}

export function FormScreen({
  form,
  submitLabel,
  isSubmitDisabled,
  hasDiscardPrompt = true,
  children,
}: FormScreenProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  useDiscardPrompt(hasDiscardPrompt && form.isDirty);

  function handleSubmit() {
    Keyboard.dismiss();
    form.submit();
  }

  return (
    <KeyboardAvoidingScreen>
      <FormScrollView
        completedSubmitCount={form.submitCount - Number(form.isSubmitting)}
      >
        {children}
      </FormScrollView>
      <PinnedFooter>
        <OfflineEditNotice />
        {!isOffline && form.submitError !== undefined && (
          <Notice
            tone="danger"
            icon={faCircleExclamation}
            message={form.submitError}
          />
        )}
        <Button
          label={submitLabel ?? t('actions.save')}
          isBusy={form.isSubmitting}
          isDisabled={isOffline || isSubmitDisabled}
          onPress={handleSubmit}
        />
      </PinnedFooter>
    </KeyboardAvoidingScreen>
  );
}
