import { use, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { createStoredState, personalKey } from '../device/stored-state';
import type { Form } from './form';
import { SetAside } from './set-aside';

const useInterruptedForms = createStoredState(
  personalKey('interrupted-forms'),
  v.record(v.string(), v.optional(v.record(v.string(), v.string()))),
  {},
);

/** Stores a form of text fields when the session ends, since a phone may close the app while its owner fetches the code. */
export function useKeptThroughSignIn<Typed extends FieldValues, Valid>(
  name: string,
  { formState: { isDirty }, getValues, reset }: Form<Typed, Valid>,
): void {
  const isAside = use(SetAside);
  const kept = useInterruptedForms((forms) => forms[name]);
  useEffect(() => {
    if (isAside && isDirty) useInterruptedForms.setState({ [name]: getValues() });
  }, [name, isAside, isDirty, getValues]);
  useEffect(() => {
    if (isAside || !kept) return;
    if (!isDirty) reset(kept as Typed, { keepDefaultValues: true });
    useInterruptedForms.setState({ [name]: undefined });
  }, [name, isAside, isDirty, kept, reset]);
}
