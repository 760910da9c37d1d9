import { type FormikProps, type FormikValues, getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { Schema } from 'yup';

import type { Problem } from '@/domain/fields';

import { useWords } from './useWords';

export type FieldState<T> = { value: T; onChange: (value: T) => void; error?: string };

export type FormState = { submit: () => void; busy: boolean; error: string | undefined };

export type Form<Values> = FormState & {
  values: Values;
  dirty: boolean;
  /** Changed, and not on its way to being saved. */
  unsaved: boolean;
  reset: () => void;
  /** Changes the values as they are by then, for work that ends while the person types on. */
  update: (change: (values: Values) => Partial<Values>) => void;
  field: <Name extends keyof Values & string>(name: Name) => FieldState<Values[Name]>;
  /** A text field inside a list, such as `contacts.0.name`. */
  nested: (path: string) => FieldState<string>;
};

/** A form checked by one of the domain's schemas. `onSubmit` gets cleaned values, and what was typed stays as it is. */
export const useForm = <Values extends FormikValues, Clean>(
  schema: Schema<Clean>,
  initialValues: Values,
  onSubmit: (clean: Clean, changed: boolean) => Promise<unknown>
): Form<Values> => {
  const words = useWords();
  const [failure, setFailure] = useState<unknown>();
  const submitting = useRef(false);
  const formik: FormikProps<Values> = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: (values) => onSubmit(schema.cast(values, { stripUnknown: true }), formik.dirty).catch(setFailure)
  });
  const tried = formik.submitCount > 0;

  const field = <T>(path: string): FieldState<T> => {
    const problem = getIn(formik.errors, path) as Partial<Problem> | undefined;
    return {
      value: getIn(formik.values, path) as T,
      onChange: (value) => void formik.setFieldValue(path, value, tried),
      error: tried && problem?.key ? words.problem(problem as Problem) : undefined
    };
  };

  const submit = () => {
    if (submitting.current) return;
    submitting.current = true;
    setFailure(undefined);
    void formik.submitForm().finally(() => (submitting.current = false));
  };

  const update: Form<Values>['update'] = (change) =>
    formik.setFormikState((state) => ({ ...state, values: { ...state.values, ...change(state.values) } }));

  const flagged = tried && !formik.isValid ? words.t('common.checkFields') : undefined;
  const { values, dirty, isSubmitting: busy, resetForm: reset } = formik;
  return {
    values,
    dirty,
    unsaved: dirty && !busy,
    reset,
    update,
    busy,
    submit,
    field,
    nested: field,
    error: failure ? words.failure(failure) : flagged
  };
};
