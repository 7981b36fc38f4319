import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesContext';
import { Notice } from './Notice';

interface PermissionNoticeProps {
  /** Names the missing permission. */
  message: string;
}

export function PermissionNotice({ message }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const { urlOpener } = useDependencies();

  return (
    <Notice
      tone="warning"
      icon={faLock}
      message={message}
      action={{
        label: t('actions.openSettings'),
        onPress: () => void urlOpener.openSystemSettings(),
      }}
    />
  );
}
