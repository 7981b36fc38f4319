import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface AccountButtonProps {
  isFloating?: boolean;
}

export function AccountButton({ isFloating }: AccountButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={faUser}
      label={t('account')}
      variant={isFloating ? 'floating' : 'filled'}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
