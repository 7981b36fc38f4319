import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '../domain/errorMessages';
import {
  NetworkError,
  RequestError,
  ServerError,
} from '../services/api/errors';

/** Returns a function that explains any thrown value in the user's language. */
export function useErrorMessage() {
  const { t } = useTranslation('errors');

  return useCallback(
    (error: unknown): string => {
      if (error instanceof NetworkError) {
        return t('network');
      }
      if (error instanceof ServerError) {
        return translateErrorCode(error.code, t) ?? t('server');
      }
      if (error instanceof RequestError) {
        return translateErrorCode(error.body.code, t) ?? t('unknown');
      }
      return t('unknown');
    },
    [t],
  );
}
