import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';

import { useIsOffline } from '../hooks/useIsOffline';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { OfflineEditNotice } from './OfflineEditNotice';
import { PinnedFooter } from './PinnedFooter';

interface EditFooterProps extends ButtonProps {
  /** Why the last attempt failed. */
  errorMessage?: string;
}

/** The pinned button of a screen that changes data. Offline it is disabled, and a notice says why. */
export function EditFooter({
  errorMessage,
  isDisabled,
  ...buttonProps
}: EditFooterProps) {
  const isOffline = useIsOffline();

  return (
    <PinnedFooter>
      <OfflineEditNotice />
      {!isOffline && errorMessage !== undefined && (
        <Notice
          tone="danger"
          icon={faCircleExclamation}
          message={errorMessage}
        />
      )}
      <Button {...buttonProps} isDisabled={isOffline || isDisabled} />
    </PinnedFooter>
  );
}
