import type { TFunction } from 'i18next';

import { errors } from '../i18n/en/errors';

type ErrorCode = keyof typeof errors.codes;

function isKnownErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errors.codes, code);
}

/** Returns undefined for a `code` that this version of the app has no text for. */
export function translateErrorCode(
  code: string | undefined,
  t: TFunction<'errors'>,
): string | undefined {
  return code !== undefined && isKnownErrorCode(code)
    ? t(`codes.${code}`)
    : undefined;
}
