import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { AppText } from '../../components/AppText';
import { MultiChipPicker } from '../../components/form/ChipPicker';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { DIETARY_TAGS } from '../../constants/dietaryTags.constants';
import { ALLERGENS, MAX_PRICE_MINOR } from '../../constants/menu.constants';
import { formatPriceInput, parsePrice } from '../../domain/prices';
import { Type } from '../../domain/typebox';
import { useFormatter } from '../../hooks/useFormatter';
import { useMenuWrites } from '../../hooks/useMenuWrites';
import type { MenuItem, Truck } from '../../types/api.types';

const MAX_DESCRIPTION_LENGTH = 200;
const EXAMPLE_PRICE_MINOR = 950;

const menuItemSchema = Type.Object({
  name: Type.String({ minLength: 1, maxLength: 80 }),
  description: Type.String({ maxLength: MAX_DESCRIPTION_LENGTH }),
});

interface MenuItemFormProps {
  truck: Truck;
  /** Undefined for a new dish. */
  item: MenuItem | undefined;
}

export function MenuItemForm({ truck, item }: MenuItemFormProps) {
  const { t } = useTranslation(['menu', 'common']);
  const navigation = useNavigation();
  const { formatPrice, locale } = useFormatter();
  const { saveItem } = useMenuWrites(truck.id);
  const [id] = useState(() => item?.id ?? createUuid());
  const { currency } = truck;
  const examplePrice = formatPriceInput(EXAMPLE_PRICE_MINOR, currency, locale);

  function validatePrice(text: string): string | undefined {
    const priceMinor = parsePrice(text, currency);
    if (priceMinor === null) {
      return t('form.priceInvalid', { example: examplePrice });
    }
    if (priceMinor > MAX_PRICE_MINOR) {
      return t('form.priceTooHigh', {
        limit: formatPrice(MAX_PRICE_MINOR, currency),
      });
    }
    return undefined;
  }

  const form = useForm({
    schema: menuItemSchema,
    initialValues: {
      name: item?.name ?? '',
      price: item ? formatPriceInput(item.priceMinor, currency, locale) : '',
      description: item?.description ?? '',
      dietaryTags: item?.dietaryTags ?? [],
      allergens: item?.allergens ?? [],
      isSoldOut: item?.isSoldOut ?? false,
    },
    validate: ({ price }) => ({ price: validatePrice(price) }),
    serverFieldNames: { priceMinor: 'price' },
    onSubmit: async ({ price, ...fields }) => {
      const priceMinor = parsePrice(price, currency);
      return (
        priceMinor !== null &&
        saveItem.mutateAsync({ ...fields, id, priceMinor })
      );
    },
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form}>
      <TextField
        {...form.bindField('name')}
        label={t('form.name')}
        autoComplete="off"
      />
      <TextField
        {...form.bindField('price')}
        label={t('form.price')}
        placeholder={examplePrice}
        inputMode="decimal"
        trailing={<AppText color="secondaryText">{currency}</AppText>}
      />
      <TextField
        {...form.bindField('description')}
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        isOptional
      />
      <FormField label={t('form.dietaryTags')} isOptional>
        <MultiChipPicker
          {...form.bindField('dietaryTags')}
          options={DIETARY_TAGS.map(value => ({
            value,
            label: t(`common:dietaryTags.${value}`),
          }))}
        />
      </FormField>
      <FormField label={t('form.allergens')}>
        <MultiChipPicker
          {...form.bindField('allergens')}
          options={ALLERGENS.map(value => ({
            value,
            label: t(`allergens.${value}`),
          }))}
        />
      </FormField>
      <SwitchRow {...form.bindField('isSoldOut')} label={t('soldOut')} />
    </FormScreen>
  );
}
