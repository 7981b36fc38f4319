import type * as TypeBox from '@sinclair/typebox';
import type * as TypeBoxErrors from '@sinclair/typebox/errors';

/* eslint-disable @typescript-eslint/no-require-imports -- TypeBox's ESM build crashes at load under Metro; require selects its CommonJS build. */
export const { Type }: typeof TypeBox = require('@sinclair/typebox');
export const {
  Errors: listSchemaErrors,
  ValueErrorType,
}: typeof TypeBoxErrors = require('@sinclair/typebox/errors');
/* eslint-enable @typescript-eslint/no-require-imports */

export type { Static, TSchema } from '@sinclair/typebox';
export type { ValueError } from '@sinclair/typebox/errors';
