import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Cover } from '../../components/Cover';
import { AddressField } from '../../components/form/AddressField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSectionHeader } from '../../components/form/FormSectionHeader';
import {
  IMAGE_PREVIEW_HEIGHTS,
  ImageField,
} from '../../components/form/ImageField';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { validateAddress } from '../../domain/address';
import { getEventArtwork } from '../../domain/artwork';
import {
  eventFormSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  NEW_EVENT_VALUES,
  toEventFormValues,
  validateEventHours,
  type EventFormValues,
} from '../../domain/eventForm';
import { useIsUploadingImage } from '../../hooks/useImageUpload';
import type { FoodEvent } from '../../types/api.types';
import { EventDateFields } from './EventDateFields';
import { OpeningHoursFields } from './OpeningHoursFields';
import { useSaveEvent } from './useSaveEvent';

interface EventFormProps {
  event?: FoodEvent;
  acceptedCount?: number;
}

export function EventForm({ event, acceptedCount = 0 }: EventFormProps) {
  const { t } = useTranslation(['events', 'errors']);
  const { t: translateSchedule } = useTranslation('schedule');
  const navigation = useNavigation();
  const isUploadingImage = useIsUploadingImage();
  const [eventId] = useState(() => event?.id ?? createUuid());
  const saveEvent = useSaveEvent({ eventId, event, acceptedCount });
  const artwork = getEventArtwork(eventId);

  const form = useForm<EventFormValues, FoodEvent>({
    schema: eventFormSchema,
    initialValues: event ? toEventFormValues(event) : NEW_EVENT_VALUES,
    validate: values => ({
      ...validateEventHours(values, t),
      location: validateAddress(values.location, translateSchedule),
    }),
    serverFieldNames: {
      address: 'location',
      lat: 'location',
      lng: 'location',
      openingHours: 'hoursByDate',
    },
    onSubmit: saveEvent,
    onSaved: () =>
      event
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('ManageEvent', { eventId })),
  });

  return (
    <FormScreen
      form={form}
      submitLabel={event ? undefined : t('form.saveDraft')}
      isSubmitDisabled={isUploadingImage}
    >
      <TextField
        {...form.bindField('name')}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormSectionHeader title={t('form.sections.when')} />
      <EventDateFields form={form} />
      <OpeningHoursFields form={form} />
      <FormSectionHeader title={t('form.sections.where')} />
      <AddressField {...form.bindField('location')} artwork={artwork} />
      <FormSectionHeader title={t('form.sections.about')} />
      <TextField
        {...form.bindField('description')}
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        isOptional
        characterLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <ImageField
        {...form.bindField('imageUrl')}
        label={t('form.image')}
        isOptional
        kind="photo"
        fallback={
          <Cover artwork={artwork} height={IMAGE_PREVIEW_HEIGHTS.photo} />
        }
      />
    </FormScreen>
  );
}
