import { useTranslation } from 'react-i18next';

import { Cover } from '../../components/Cover';
import { CategoryPicker } from '../../components/form/CategoryPicker';
import { ChipPicker } from '../../components/form/ChipPicker';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSectionHeader } from '../../components/form/FormSectionHeader';
import {
  IMAGE_PREVIEW_HEIGHTS,
  ImageField,
} from '../../components/form/ImageField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { TruckLogo } from '../../components/TruckLogo';
import { getTruckArtwork } from '../../domain/artwork';
import { formatPriceLevel } from '../../domain/prices';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_SOCIAL_COUNT,
} from '../../domain/truckForm';
import { useIsUploadingImage } from '../../hooks/useImageUpload';
import type { OwnedTruck } from '../../types/api.types';
import { CurrencyField } from './CurrencyField';
import { DeleteTruckButton } from './DeleteTruckButton';
import { useTruckForm } from './useTruckForm';

const PRICE_LEVELS = [1, 2, 3];

interface TruckFormProps {
  /** Null for a new truck. */
  truck: OwnedTruck | null;
}

export function TruckForm({ truck }: TruckFormProps) {
  const { t } = useTranslation(['trucks', 'errors']);
  const form = useTruckForm(truck);
  const isUploadingImage = useIsUploadingImage();
  const { categories, currency } = form.values;
  const changesMenuCurrency =
    truck !== null && truck.menu.length > 0 && truck.currency !== currency;

  return (
    <FormScreen
      form={form}
      submitLabel={truck ? undefined : t('form.create')}
      isSubmitDisabled={isUploadingImage}
    >
      <TextField
        {...form.bindField('name')}
        label={t('form.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        label={t('form.categories')}
        hint={t('form.categoriesHint')}
        error={form.bindField('categories').error}
      >
        <CategoryPicker {...form.bindField('categories')} />
      </FormField>
      <TextField
        {...form.bindField('description')}
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        isOptional
        multiline
      />
      <FormSectionHeader title={t('form.sections.pictures')} />
      <ImageField
        {...form.bindField('logoUrl')}
        kind="logo"
        label={t('form.logo')}
        isOptional
        fallback={
          <TruckLogo truck={{ categories }} size={IMAGE_PREVIEW_HEIGHTS.logo} />
        }
      />
      <ImageField
        {...form.bindField('coverUrl')}
        kind="photo"
        label={t('form.cover')}
        isOptional
        fallback={
          <Cover
            artwork={getTruckArtwork(categories)}
            height={IMAGE_PREVIEW_HEIGHTS.photo}
          />
        }
      />
      <FormSectionHeader title={t('form.sections.prices')} />
      <FormField label={t('form.priceLevel')}>
        <ChipPicker
          {...form.bindField('priceLevel')}
          options={[
            { value: null, label: t('form.noPriceLevel') },
            ...PRICE_LEVELS.map(value => ({
              value,
              label: formatPriceLevel(value, currency),
            })),
          ]}
        />
      </FormField>
      <CurrencyField
        {...form.bindField('currency')}
        hint={changesMenuCurrency ? t('form.currencyChanged') : undefined}
      />
      <TextField
        {...form.bindField('paymentNote')}
        label={t('form.paymentNote')}
        placeholder={t('form.paymentNotePlaceholder')}
        isOptional
      />
      <FormSectionHeader title={t('form.sections.online')} />
      <TextField
        {...form.bindField('website')}
        label={t('form.website')}
        placeholder={t('form.websitePlaceholder')}
        isOptional
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        {...form.bindField('socials')}
        label={t('form.socials')}
        placeholder={t('form.socialsPlaceholder')}
        hint={t('form.socialsHint', { limit: MAX_SOCIAL_COUNT })}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SwitchRow
        {...form.bindField('isPublished')}
        label={t('form.isPublished')}
        description={t(
          truck?.isRemovedByStaff
            ? 'errors:codes.removed_by_staff'
            : 'form.isPublishedHint',
        )}
        isDisabled={truck?.isRemovedByStaff && !form.values.isPublished}
      />
      {truck && (
        <DeleteTruckButton truck={truck} finishEditing={form.finishEditing} />
      )}
    </FormScreen>
  );
}
