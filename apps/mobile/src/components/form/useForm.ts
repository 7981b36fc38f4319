import type { TSchema } from '@sinclair/typebox';
import { cloneDeepWith, mapValues, omit, pickBy } from 'es-toolkit';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_SUBMIT_ERRORS, useSubmitErrorMapper } from './useSubmitErrorMapper';
import { validateSchema, type FieldErrors } from './validateSchema';

type FieldName<Values> = keyof Values & string;

interface FormOptions<Values, Result> {
  schema: TSchema;
  initialValues: Values;
  /** Rules that `schema` cannot express. Its messages replace the schema's. */
  validate?: (values: Values) => FieldErrors;
  /** Replaces the generic message of a field that fails `schema`. */
  schemaMessages?: FieldErrors;
  /** Maps the server's field names to the form's, where they differ. */
  serverFieldNames?: Partial<Record<string, FieldName<Values>>>;
  /** Receives the values without leading, trailing or repeated spaces. Resolves with false when nothing was saved. */
  onSubmit: (values: Values) => Promise<Result | false>;
  /** Runs after the discard prompt is disarmed, so it can leave the screen. */
  onSaved?: (result: Result) => void;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
}

/** The part of a form that FormScreen needs. */
export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  submitCount: number;
  /** A failure of the last submission that belongs to no field. */
  submitError: string | undefined;
  submit: () => void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** Current validation errors, including those that no field shows yet. */
  errors: FieldErrors;
  bindField: <Name extends FieldName<Values>>(
    name: Name,
  ) => FieldBinding<Values[Name]>;
  setValues: (changes: Partial<Values>) => void;
  /** Disarms the discard prompt and then calls `onFinished`, such as after a deletion. */
  finishEditing: (onFinished: () => void) => void;
}

function normaliseSpaces<Values>(values: Values): Values {
  return cloneDeepWith(values, value =>
    typeof value === 'string' ? value.trim().replace(/ {2,}/g, ' ') : undefined,
  );
}

export function useForm<Values extends object, Result = void>({
  schema,
  initialValues,
  validate,
  schemaMessages,
  serverFieldNames,
  onSubmit,
  onSaved,
}: FormOptions<Values, Result>): Form<Values> {
  const { t } = useTranslation();
  const mapSubmitError = useSubmitErrorMapper(
    Object.keys(initialValues),
    serverFieldNames,
  );
  // Kept outside formik, whose next validation would erase them.
  const [submitErrors, setSubmitErrors] = useState(NO_SUBMIT_ERRORS);
  const [completion, setCompletion] = useState<{ onFinished: () => void }>();

  function validateValues(rawValues: Values): FieldErrors {
    const values = normaliseSpaces(rawValues);
    const schemaErrors = mapValues(
      validateSchema(schema, values, t),
      (message, name) => schemaMessages?.[name] ?? message,
    );
    return { ...schemaErrors, ...pickBy(validate?.(values) ?? {}, Boolean) };
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: validateValues,
    // Each render derives `errors`, so formik validates only to block a submission.
    validateOnBlur: false,
    validateOnChange: false,
    onSubmit: async (values, { resetForm }) => {
      setSubmitErrors(NO_SUBMIT_ERRORS);
      try {
        const result = await onSubmit(normaliseSpaces(values));
        if (result !== false) {
          resetForm({ values });
          setCompletion({ onFinished: () => onSaved?.(result) });
        }
      } catch (error) {
        setSubmitErrors(mapSubmitError(error));
      }
    },
  });

  useEffect(() => {
    completion?.onFinished();
  }, [completion]);

  function setValues(changes: Partial<Values>) {
    setSubmitErrors(current => ({
      fields: omit(current.fields, Object.keys(changes)),
    }));
    // `formik.setValues` starts from the last render, so a second call in one event would undo the first.
    for (const [name, value] of Object.entries(changes)) {
      void formik.setFieldValue(name, value);
    }
  }

  const errors = validateValues(formik.values);

  return {
    values: formik.values,
    errors,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitCount: formik.submitCount,
    submitError: submitErrors.message,
    submit: () => void formik.submitForm(),
    setValues,
    bindField: name => {
      const isErrorVisible =
        formik.submitCount > 0 || formik.getFieldMeta(name).touched;
      return {
        value: formik.values[name],
        onChange: value => {
          const changes: Partial<Values> = {};
          changes[name] = value;
          setValues(changes);
        },
        onBlur: () => void formik.setFieldTouched(name),
        error:
          (isErrorVisible ? errors[name] : undefined) ??
          submitErrors.fields[name],
      };
    },
    finishEditing: onFinished => {
      formik.resetForm({ values: formik.values });
      setCompletion({ onFinished });
    },
  };
}
