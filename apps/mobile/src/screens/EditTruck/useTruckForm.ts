import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../components/form/useForm';
import { getCountryCurrency } from '../../domain/prices';
import {
  buildTruckRequest,
  createTruckFormValues,
  MAX_SOCIAL_COUNT,
  MAX_SOCIAL_LENGTH,
  parseSocials,
  truckFormSchema,
  type TruckFormValues,
} from '../../domain/truckForm';
import { useEnsureTermsAccepted } from '../../hooks/useEnsureTermsAccepted';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { useSaveTruck } from '../../hooks/useTruckWrites';
import type { Truck } from '../../types/api.types';

export function useTruckForm(truck: Truck | null) {
  const { t } = useTranslation('trucks');
  const navigation = useNavigation();
  const { homeTown } = useSettings();
  const { showToast } = useToast();
  const ensureTermsAccepted = useEnsureTermsAccepted();
  const saveTruck = useSaveTruck(truck?.id);

  function validateSocials(text: string): string | undefined {
    const handles = parseSocials(text);
    if (handles.length > MAX_SOCIAL_COUNT) {
      return t('form.tooManySocials', { limit: MAX_SOCIAL_COUNT });
    }
    if (handles.some(handle => handle.length > MAX_SOCIAL_LENGTH)) {
      return t('form.socialTooLong', { limit: MAX_SOCIAL_LENGTH });
    }
    return undefined;
  }

  return useForm<TruckFormValues, Truck>({
    schema: truckFormSchema,
    initialValues: createTruckFormValues(
      truck,
      getCountryCurrency(homeTown?.countryCode),
    ),
    validate: ({ socials }) => ({ socials: validateSocials(socials) }),
    onSubmit: async values => {
      if (values.isPublished && !(await ensureTermsAccepted())) {
        return false;
      }
      return saveTruck.mutateAsync(buildTruckRequest(values, truck?.status));
    },
    onSaved: ({ name }) => {
      showToast(t('form.saved', { name }));
      navigation.goBack();
    },
  });
}
