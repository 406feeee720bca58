import type { ApiError } from '@butcher/core/contract/errors';
import { basicText } from '@butcher/core/locales/common/basics';
import { isSameValue } from '@butcher/core/rules/edits';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useText } from '../device/language';
import { useLeaveWhen } from '../navigation/use-leave-when';
import type { Form } from './form';
import { Notice } from './Notice';

/** What a save says that it started from. Once refused for a clash, the person has seen what is saved. */
export const seenBefore = <Copy,>(refusal: ApiError | null, started: Copy, saved: Copy): Copy =>
  refusal?.code === 'changed_elsewhere' ? saved : started;

/** The values of those fields that cannot be settled one by one. */
export type Reconcile<Typed> = (started: Typed, typed: Typed, saved: Typed) => Partial<Typed>;

/**
 * Has a form's untouched fields follow what is `saved`, which another device may change. `started` is what
 * each field was when the person began on it, and `clashes` are those that were changed on both sides.
 */
export function useFollowedForm<Typed extends FieldValues, Valid, Saved extends Typed>(
  { formState, getValues, reset, setValue }: Form<Typed, Valid>,
  saved: Saved,
  reconcile?: NoInfer<Reconcile<Typed>>,
): { started: Saved; clashes: (keyof Saved)[] } {
  const started = formState.defaultValues as Saved;
  const isFree = (field: Path<Typed>): boolean =>
    [started, saved].some((copy) => isSameValue(getValues(field), copy[field]));
  const changed = (Object.keys(saved) as Path<Typed>[]).filter(
    (field) => !isSameValue(started[field], saved[field]),
  );

  const follow = useEffectEvent(() => {
    if (changed.length === 0) return;
    const savedOf = (fields: string[]): FieldValues =>
      Object.fromEntries(fields.map((field) => [field, saved[field]]));
    const values = {
      ...savedOf(changed.filter(isFree)),
      ...reconcile?.(started, getValues(), saved),
    } as Typed;
    const followed = Object.keys(values) as Path<Typed>[];
    reset(
      { ...started, ...savedOf(followed) },
      { keepValues: true, keepErrors: true, keepDirty: true, keepIsSubmitted: true },
    );
    for (const field of followed) setValue(field, values[field], { shouldDirty: true });
  });
  const stamp = JSON.stringify(saved);
  useEffect(() => follow(), [stamp]);

  return { started, clashes: changed.filter((field) => !isFree(field)) };
}

/** Whether each field of what is `saved` is as it was last `sent`. */
export const isAsSent = (saved: FieldValues, sent: FieldValues | undefined): boolean =>
  sent !== undefined && Object.keys(saved).every((field) => isSameValue(saved[field], sent[field]));

/** Ends a save whose reply was lost once it is seen to have gone through, unless more has been typed since. */
export function useLostReply<Typed extends FieldValues, Valid>(
  { formState: { submitCount }, getValues }: Form<Typed, Valid>,
  wentThrough: boolean,
  onSaved: () => void,
): void {
  const submitted = useRef('');
  useEffect(() => {
    submitted.current = JSON.stringify(getValues());
  }, [submitCount, getValues]);

  useLeaveWhen(wentThrough, () => {
    if (submitted.current === JSON.stringify(getValues())) onSaved();
  });
}

/** Says what another device saved where the person has typed something else. */
export function ChangedElsewhere({ lines }: { lines: string[] }): ReactNode {
  const { changedElsewhere } = useText(basicText);
  return lines.length > 0 && <Notice tone="warn" isResult text={changedElsewhere(lines.join('\n'))} />;
}
