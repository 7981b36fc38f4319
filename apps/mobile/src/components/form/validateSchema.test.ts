import { Type } from '../../domain/typebox';
import { createI18n } from '../../i18n';
import { validateSchema } from './validateSchema';

const { t } = createI18n(['en']);

describe('validateSchema', () => {
  it.each([
    [Type.String({ minLength: 2 }), '', 'Fill in this field'],
    [Type.Number(), null, 'Fill in this field'],
    [Type.String({ minLength: 2 }), 'a', 'Use at least 2 characters'],
    [Type.String({ maxLength: 2 }), 'abc', 'Use at most 2 characters'],
    [Type.Array(Type.String(), { minItems: 1 }), [], 'Choose at least 1'],
    [
      Type.Array(Type.String(), { maxItems: 1 }),
      ['a', 'b'],
      'Choose at most 1',
    ],
    [Type.Integer({ minimum: 1 }), 0, 'Enter 1 or more'],
    [Type.Number({ maximum: 3 }), 4, 'Enter 3 or less'],
    [Type.String({ pattern: '^\\d+$' }), 'abc', 'Check this entry'],
  ])('explains %j with the value %j', (field, value, expected) => {
    expect(validateSchema(Type.Object({ field }), { field: value }, t)).toEqual(
      { field: expected },
    );
  });

  it('assigns a nested error to its top-level field', () => {
    const schema = Type.Object({
      socials: Type.Array(Type.String({ maxLength: 2 })),
    });

    expect(validateSchema(schema, { socials: ['ok', 'long'] }, t)).toEqual({
      socials: 'Use at most 2 characters',
    });
  });

  it('returns no errors for valid values', () => {
    expect(
      validateSchema(Type.Object({ name: Type.String() }), { name: 'Bao' }, t),
    ).toEqual({});
  });
});
