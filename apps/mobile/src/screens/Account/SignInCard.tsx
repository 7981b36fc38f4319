import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';

export function SignInCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <Card isPadded={false}>
      <EmptyState
        isCompact
        illustration="deliveryTruck"
        title={t('menu.signedOutTitle')}
        message={t('menu.signedOutMessage')}
        actions={[
          {
            label: t('signIn.title'),
            onPress: () => navigation.navigate('SignIn'),
          },
        ]}
      />
    </Card>
  );
}
