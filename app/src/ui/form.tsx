import type { ApiError } from '@butcher/core/contract/errors';
import { problemsOf, type FieldProblems } from '@butcher/core/contract/problems';
import { describeProblem } from '@butcher/core/locales/problems';
import type { Language } from '@butcher/core/locales/text';
import type { ReactNode } from 'react';
import {
  get,
  set,
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import * as v from 'valibot';
import { useLanguage } from '../device/language';
import { Field, type FieldProps } from './Field';
import { useUnsavedField } from './unsaved-fields';

const inWords = (
  problems: FieldProblems,
  language: Language,
): [string, { type: string; message: string }][] =>
  Object.entries(problems).map(([path, problem]) => [
    path,
    { type: problem.rule, message: describeProblem(problem, language) },
  ]);

export type Form<Typed extends FieldValues, Valid> = UseFormReturn<Typed, unknown, Valid> & {
  /** Gives the handler for a button or the return key. */
  submit: (onValid: (valid: Valid) => unknown) => () => void;
  /** Puts the server's refusals beside the fields that they name. */
  showRefusal: (error: ApiError) => void;
};

/** A form checked by the contract's own rules, with each problem worded beside its field. */
export function useSchemaForm<Typed extends FieldValues, Valid>(
  schema: v.GenericSchema<Typed, Valid>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): Form<Typed, Valid> {
  const language = useLanguage();
  const form = useForm<Typed, unknown, Valid>({
    defaultValues,
    resolver(typed) {
      const parsed = v.safeParse(schema, typed, { abortPipeEarly: true });
      if (parsed.success) return { values: parsed.output, errors: {} };
      const errors: FieldErrors<Typed> = {};
      for (const [path, error] of inWords(problemsOf(parsed.issues), language)) set(errors, path, error);
      return { values: {}, errors };
    },
  });
  return {
    ...form,
    submit: (onValid) => () => void form.handleSubmit((valid) => onValid(valid))(),
    showRefusal({ details }) {
      for (const [path, error] of inWords(details.fields ?? {}, language))
        form.setError(path as Path<Typed>, error);
    },
  };
}

interface FormFieldProps<Typed extends FieldValues, Valid> extends FieldProps {
  control: Control<Typed, unknown, Valid>;
  name: FieldPathByValue<Typed, string | null | undefined>;
}

export function FormField<Typed extends FieldValues, Valid>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormFieldProps<Typed, Valid>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name });
  // The form's own `isDirty` comes a render after the keystroke.
  useUnsavedField(value !== get(formState.defaultValues, name));
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={(typed) => {
        onChange(typed);
        onChangeText?.(typed);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
