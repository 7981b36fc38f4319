/* eslint-disable @typescript-eslint/no-require-imports -- TypeBox's ESM build crashes at load under Metro; `require` selects its CommonJS build. */
import type * as TypeBox from '@sinclair/typebox';
import type * as TypeBoxValue from '@sinclair/typebox/value';

export const { Type }: typeof TypeBox = require('@sinclair/typebox');
export const {
  Value,
  ValueErrorType,
}: typeof TypeBoxValue = require('@sinclair/typebox/value');
