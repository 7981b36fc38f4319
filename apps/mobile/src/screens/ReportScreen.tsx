import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { AppText } from '../components/AppText';
import { FormField } from '../components/form/FormField';
import { FormScreen } from '../components/form/FormScreen';
import { TextField } from '../components/form/TextField';
import { useForm } from '../components/form/useForm';
import { useServices } from '../contexts/ServicesContext';
import { Type } from '../domain/typebox';
import { useToast } from '../hooks/useToast';
import type { RootStackScreenProps } from '../types/navigation.types';
import { ReasonPicker, type ReportReason } from './Report/ReasonPicker';

const MAX_COMMENT_LENGTH = 1000;

interface ReportValues {
  reason: ReportReason | null;
  comment: string;
}

const INITIAL_VALUES: ReportValues = { reason: null, comment: '' };

const reportSchema = Type.Object({
  reason: Type.String(),
  comment: Type.String({ maxLength: MAX_COMMENT_LENGTH }),
});

export function ReportScreen({
  navigation,
  route,
}: RootStackScreenProps<'Report'>) {
  const { t } = useTranslation('reports');
  const { publicApi } = useServices();
  const { showToast } = useToast();
  const [id] = useState(() => createUuid());

  const form = useForm({
    schema: reportSchema,
    schemaMessages: { reason: t('reasonRequired') },
    initialValues: INITIAL_VALUES,
    validate: ({ reason, comment }) => ({
      comment:
        reason === 'other' && comment === '' ? t('commentRequired') : undefined,
    }),
    onSubmit: async ({ reason, comment }) =>
      reason !== null &&
      publicApi.post('/reports', {
        body: { id, ...route.params, reason, comment },
      }),
    onSaved: () => {
      showToast(t('sent'));
      navigation.goBack();
    },
  });
  const reasonField = form.bindField('reason');

  return (
    <FormScreen
      form={form}
      submitLabel={t('submit')}
      hasDiscardPrompt={form.values.comment !== ''}
    >
      <AppText color="secondaryText">{t('introduction')}</AppText>
      <FormField label={t('reason')} error={reasonField.error}>
        <ReasonPicker {...reasonField} />
      </FormField>
      <TextField
        {...form.bindField('comment')}
        label={t('comment')}
        hint={t('commentHint')}
        isOptional={form.values.reason !== 'other'}
        characterLimit={MAX_COMMENT_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
