import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesContext';
import { translateErrorCode } from '../../domain/errorMessages';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { isApiError, RequestError } from '../../services/api/errors';
import type { FieldErrors } from './validateSchema';

interface SubmitErrors {
  fields: FieldErrors;
  /** Set when no field of the form explains the failure. */
  message?: string;
}

export const NO_SUBMIT_ERRORS: SubmitErrors = { fields: {} };

/** Returns a function that assigns a failed submission's errors to the fields in `fieldNames`. */
export function useSubmitErrorMapper(
  fieldNames: readonly string[],
  serverFieldNames: Partial<Record<string, string>> = {},
) {
  const { t } = useTranslation('errors');
  const { crashReporter } = useDependencies();
  const getErrorMessage = useErrorMessage();

  return (error: unknown): SubmitErrors => {
    if (!isApiError(error)) {
      crashReporter.reportError(error);
    }
    const refusals = error instanceof RequestError ? error.body.fields : [];
    const fields: FieldErrors = {};
    for (const { field, code } of refusals) {
      // An error inside a list or an object belongs to the top-level field.
      const [serverName = field] = field.split(/[.[]/);
      const name = serverFieldNames[serverName] ?? serverName;
      if (fieldNames.includes(name)) {
        fields[name] ??= translateErrorCode(code, t) ?? t('codes.invalid');
      }
    }
    return Object.keys(fields).length > 0
      ? { fields }
      : { fields, message: getErrorMessage(error) };
  };
}
