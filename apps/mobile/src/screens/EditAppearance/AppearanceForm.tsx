import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressField } from '../../components/form/AddressField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { SelectedTruckHeading } from '../../components/SelectedTruckHeading';
import { useServices } from '../../contexts/ServicesContext';
import { MAX_NOTE_LENGTH } from '../../domain/appearanceForm';
import { getTruckArtwork } from '../../domain/artwork';
import { createRecentLocationsQuery } from '../../services/operatorScheduleQueries';
import type { AddressValue } from '../../types/schedule.types';
import { EventField } from './EventField';
import { RepeatFields } from './RepeatFields';
import { TimeFields } from './TimeFields';
import {
  useAppearanceForm,
  type AppearanceFormOptions,
} from './useAppearanceForm';

export function AppearanceForm(options: AppearanceFormOptions) {
  const { truck, appearance } = options;
  const { t } = useTranslation('schedule');
  const { api } = useServices();
  const recentLocations = useQuery(createRecentLocationsQuery(api, truck.id));
  const { form, timezone } = useAppearanceForm(options);
  const [isPlaceLabelTyped, setIsPlaceLabelTyped] = useState(false);
  const { values } = form;

  /** A label that came with the previous address does not describe the new one. */
  function handleLocationChange(location: AddressValue, recentLabel?: string) {
    const isLabelStale =
      !isPlaceLabelTyped && location.address !== values.location.address;
    const placeLabel = recentLabel ?? (isLabelStale ? '' : values.placeLabel);
    form.setValues({ location, placeLabel });
  }

  function handlePlaceLabelChange(placeLabel: string) {
    setIsPlaceLabelTyped(true);
    form.setValues({ placeLabel });
  }

  return (
    <FormScreen
      form={form}
      submitLabel={
        values.isWeekly
          ? t('form.saveSeries', { count: values.weekCount })
          : undefined
      }
    >
      <SelectedTruckHeading truckId={truck.id} />
      <TimeFields form={form} timezone={timezone} />
      <AddressField
        {...form.bindField('location')}
        artwork={getTruckArtwork(truck.categories)}
        recentLocations={recentLocations.data}
        onChange={handleLocationChange}
      />
      {appearance === undefined && values.eventId === null && (
        <RepeatFields form={form} />
      )}
      <TextField
        {...form.bindField('placeLabel')}
        isOptional
        label={t('form.placeLabel')}
        placeholder={t('form.placeLabelPlaceholder')}
        onChange={handlePlaceLabelChange}
      />
      <TextField
        {...form.bindField('note')}
        isOptional
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
      />
      <EventField form={form} truckId={truck.id} />
    </FormScreen>
  );
}
