import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface NotFoundStateProps {
  title: string;
  message?: string;
}

export function NotFoundState({ title, message }: NotFoundStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handleBack() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.navigate('Tabs');
    }
  }

  return (
    <EmptyState
      illustration="magnifyingGlassTiltedLeft"
      title={title}
      message={message}
      actions={[{ label: t('actions.back'), onPress: handleBack }]}
    />
  );
}
