import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { FormScrollView } from '../../components/form/FormScrollView';
import { KeyboardAvoidingScreen } from '../../components/KeyboardAvoidingScreen';
import { Notice } from '../../components/Notice';
import { PinnedFooter } from '../../components/PinnedFooter';
import { useIsOffline } from '../../hooks/useIsOffline';

interface SignInLayoutProps {
  introduction: Pick<EmptyStateProps, 'illustration' | 'title' | 'message'>;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
  submitButton: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  introduction,
  errorMessage,
  submitButton,
  children,
}: SignInLayoutProps) {
  const { t } = useTranslation('account');
  const isOffline = useIsOffline();

  return (
    <KeyboardAvoidingScreen>
      <FormScrollView completedSubmitCount={0}>
        <EmptyState isCompact {...introduction} />
        {children}
      </FormScrollView>
      <PinnedFooter>
        {isOffline && (
          <Notice tone="neutral" icon={faCloud} message={t('signIn.offline')} />
        )}
        {!isOffline && errorMessage !== undefined && (
          <Notice
            tone="danger"
            icon={faCircleExclamation}
            message={errorMessage}
          />
        )}
        {submitButton}
      </PinnedFooter>
    </KeyboardAvoidingScreen>
  );
}
