import { Price, typedEuros } from '@butcher/core/contract/fields';
import type { Offer } from '@butcher/core/contract/order-lines';
import { problemsOf } from '@butcher/core/contract/problems';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { describeError } from '@butcher/core/locales/errors';
import { describeProblem } from '@butcher/core/locales/problems';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useIsOnline } from '../../../api/connection';
import { useWrite } from '../../../api/hooks';
import { useFormats, useLanguage, useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Field } from '../../../ui/Field';
import { showToast } from '../../../ui/toasts';
import { showChanged } from '../entries';

const TypedPrice = typedEuros(Price);

/** Like a spreadsheet's cell, it saves on Return or on leaving it. */
export function PriceField({ id, offer }: { id: string; offer: Offer }): ReactNode {
  const say = useText(catalogListText);
  const format = useFormats();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { shopId } = useWorkplace();
  const { label, pricingMode } = offer;
  const [draft, setDraft] = useState<string>();
  const [error, setError] = useState<string>();
  const isTyping = useRef(false);

  // By now the row may be out of sight, so a toast says it too.
  function refuse(reason: string): void {
    setError(reason);
    showToast(say.priceNotSaved(label));
  }

  const write = useWrite('set_item_price', {
    onSuccess(entry, sent) {
      showChanged(shopId, [entry]);
      showToast(say.priceSaved(label, format.unitPrice(sent)));
    },
    onError: (failure) =>
      refuse(failure.code === 'price_changed' ? say.soldAnotherWay : describeError(failure, language)),
  });

  function save(): void {
    isTyping.current = false;
    if (draft === undefined) return;
    const price = v.safeParse(TypedPrice, draft, { abortPipeEarly: true });
    setError(undefined);
    if (!price.success) {
      for (const problem of Object.values(problemsOf(price.issues)))
        refuse(describeProblem(problem, language));
    } else if (price.output === offer.priceCents && !write.isPending) setDraft(undefined);
    else {
      write.mutate(
        { shopId, id, pricingMode, priceCents: price.output },
        { onSuccess: () => setDraft((typedSince) => (typedSince === draft ? undefined : typedSince)) },
      );
    }
  }

  // On a phone, turning to another section removes the row without taking the focus from it first.
  const saveIfTyping = useEffectEvent(() => {
    if (isTyping.current) save();
  });
  useEffect(() => () => saveIfTyping(), []);

  return (
    <Field
      label={say.price(label)}
      hideLabel
      unit={say.per[pricingMode]}
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      maxLength={12}
      readOnly={!isOnline}
      aria-busy={write.isPending}
      value={draft ?? format.typedEuros(offer.priceCents)}
      error={error}
      onChangeText={(typed) => {
        isTyping.current = true;
        setDraft(typed);
      }}
      onBlur={save}
    />
  );
}
