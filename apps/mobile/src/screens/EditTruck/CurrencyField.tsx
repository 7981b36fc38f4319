import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ActionMenu';
import { PickerField } from '../../components/form/PickerField';
import { CURRENCIES } from '../../constants/currencies.constants';
import type { Currency } from '../../types/api.types';

interface CurrencyFieldProps {
  value: Currency;
  onChange: (value: Currency) => void;
  hint?: string;
  error?: string;
}

export function CurrencyField({
  value,
  onChange,
  hint,
  error,
}: CurrencyFieldProps) {
  const { t } = useTranslation('trucks');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = t('form.currency');
  const formatCurrency = (code: Currency) =>
    `${t(`currencies.${code}`)} (${code})`;

  return (
    <>
      <PickerField
        label={label}
        text={formatCurrency(value)}
        placeholder={label}
        hint={hint}
        error={error}
        trailingIcon={faChevronDown}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title={label}
          actions={CURRENCIES.map(({ code }) => ({
            label: formatCurrency(code),
            isSelected: code === value,
            onPress: () => onChange(code),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
