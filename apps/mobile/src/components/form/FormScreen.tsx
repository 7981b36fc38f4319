import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EditFooter } from '../EditFooter';
import { KeyboardAvoidingScreen } from '../KeyboardAvoidingScreen';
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
      <EditFooter
        errorMessage={form.submitError}
        label={submitLabel ?? t('actions.save')}
        isBusy={form.isSubmitting}
        isDisabled={isSubmitDisabled}
        onPress={handleSubmit}
      />
    </KeyboardAvoidingScreen>
  );
}
