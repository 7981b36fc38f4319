import type { TSchema } from '@sinclair/typebox';
import type { ValueError } from '@sinclair/typebox/value';
import type { TFunction } from 'i18next';

import { Value, ValueErrorType } from '../../domain/typebox';

/** Messages by field name. */
export type FieldErrors = Partial<Record<string, string>>;

function translateSchemaError(
  { type, schema, value }: ValueError,
  t: TFunction,
): string {
  if (value === '' || value === null || value === undefined) {
    return t('validation.required');
  }
  switch (type) {
    case ValueErrorType.StringMinLength:
      return t('validation.minLength', { limit: schema.minLength });
    case ValueErrorType.StringMaxLength:
      return t('validation.maxLength', { limit: schema.maxLength });
    case ValueErrorType.ArrayMinItems:
      return t('validation.minItems', { limit: schema.minItems });
    case ValueErrorType.ArrayMaxItems:
      return t('validation.maxItems', { limit: schema.maxItems });
    case ValueErrorType.IntegerMinimum:
    case ValueErrorType.NumberMinimum:
      return t('validation.minimum', { limit: schema.minimum });
    case ValueErrorType.IntegerMaximum:
    case ValueErrorType.NumberMaximum:
      return t('validation.maximum', { limit: schema.maximum });
    default:
      return t('validation.invalid');
  }
}

/** Returns the first error of each top-level field of `values`. */
export function validateSchema(
  schema: TSchema,
  values: unknown,
  t: TFunction,
): FieldErrors {
  const errors: FieldErrors = {};
  for (const error of Value.Errors(schema, values)) {
    const [, fieldName = ''] = error.path.split('/');
    errors[fieldName] ??= translateSchemaError(error, t);
  }
  return errors;
}
