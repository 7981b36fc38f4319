import {
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { isEmptyObject, mapValues } from 'es-toolkit';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../components/form/useForm';
import { useServices } from '../../contexts/ServicesContext';
import { validateAddress } from '../../domain/address';
import {
  appearanceSchema,
  createDefaultValues,
  createNextDayDraft,
  toFormValues,
} from '../../domain/appearanceForm';
import { validateTimes } from '../../domain/appearanceTimes';
import { translateErrorCode } from '../../domain/errorMessages';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { useAreaTimezone } from '../../hooks/useToday';
import { createTimezoneQuery } from '../../services/operatorScheduleQueries';
import type { Appearance, Truck } from '../../types/api.types';
import type { AppearanceFormValues } from '../../types/schedule.types';
import { useSaveAppearance } from './useSaveAppearance';

const SERVER_FIELD_NAMES = {
  start: 'startTime',
  end: 'endTime',
  address: 'location',
  lat: 'location',
  lng: 'location',
} as const;

export interface AppearanceFormOptions {
  truck: Truck;
  /** The appearance to edit. Without it, the form creates one. */
  appearance?: Appearance;
  draft?: Partial<AppearanceFormValues>;
}

export function useAppearanceForm({
  truck,
  appearance,
  draft,
}: AppearanceFormOptions) {
  const { t } = useTranslation('schedule');
  const { t: translateError } = useTranslation('errors');
  const navigation = useNavigation();
  // A toast outlives this screen and its `navigation`.
  const rootNavigation = use(NavigationContainerRefContext);
  const { api, queryClient } = useServices();
  const { showToast } = useToast();
  const nowMs = useNow();
  const areaTimezone = useAreaTimezone();
  const saveAppearance = useSaveAppearance(truck.id, appearance);
  const [initialValues] = useState(() =>
    appearance
      ? toFormValues(appearance)
      : { ...createDefaultValues(nowMs, areaTimezone), ...draft },
  );

  /** An estimate until the server has named the pin's timezone. */
  function getTimezone({ location }: AppearanceFormValues): string {
    const { queryKey } = createTimezoneQuery(api, location.position);
    return (
      queryClient.getQueryData(queryKey) ?? appearance?.timezone ?? areaTimezone
    );
  }

  async function handleSubmit(values: AppearanceFormValues) {
    const { position } = values.location;
    if (position === null) {
      return false;
    }
    const timezone = await queryClient.fetchQuery(
      createTimezoneQuery(api, position),
    );
    // Validation may have used the estimate. The next render shows any error found here.
    if (!isEmptyObject(validateTimes(values, timezone, nowMs))) {
      return false;
    }
    const savedCount = await saveAppearance({ values, position, timezone });
    return savedCount === false ? false : { values, savedCount };
  }

  function confirmCreation(values: AppearanceFormValues, count: number) {
    const params = { truckId: truck.id, draft: createNextDayDraft(values) };
    showToast(t('form.saved', { count }), {
      action: {
        label: t('form.addNextDay'),
        // `navigate` would replace the parameters of a form that is already open.
        onPress: () =>
          rootNavigation?.dispatch(StackActions.push('EditAppearance', params)),
      },
    });
  }

  const form = useForm({
    schema: appearanceSchema,
    initialValues,
    serverFieldNames: SERVER_FIELD_NAMES,
    validate: values => ({
      ...mapValues(validateTimes(values, getTimezone(values), nowMs), code =>
        code === 'time_skipped'
          ? t('form.skippedByClockChange')
          : translateErrorCode(code, translateError),
      ),
      location: validateAddress(values.location, t),
    }),
    onSubmit: handleSubmit,
    onSaved: ({ values, savedCount }) => {
      navigation.goBack();
      if (appearance) {
        showToast(t('form.changesSaved'));
      } else {
        confirmCreation(values, savedCount);
      }
    },
  });

  const pinTimezone = useQuery(
    createTimezoneQuery(api, form.values.location.position),
  );

  return { form, timezone: pinTimezone.data ?? getTimezone(form.values) };
}
