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
import { ConfirmSheet, type Question } from '../../../ui/confirm';
import { Field } from '../../../ui/Field';
import { showToast } from '../../../ui/toasts';
import { showChanged } from '../entries';
import { questionOnPrice } from '../price-question';

interface Asked {
  question: Question;
  onConfirm: () => void;
}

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
  const [asked, setAsked] = useState<Asked>();
  const isTyping = useRef(false);
  // A colleague may change the unit under the person's fingers.
  const typedOver = useRef(offer);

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

  /** Even the price in sight is sent, since the list may be out of date. */
  function save(ask: (question: Asked) => void): void {
    isTyping.current = false;
    if (draft === undefined || asked) return;
    const price = v.safeParse(TypedPrice, draft, { abortPipeEarly: true });
    setError(undefined);
    if (!price.success) {
      for (const problem of Object.values(problemsOf(price.issues)))
        refuse(describeProblem(problem, language));
      return;
    }
    const typed = { shopId, id, pricingMode, priceCents: price.output };
    const onConfirm = (): void => {
      setDraft(draft);
      write.mutate(typed, {
        onSuccess: () => setDraft((typedSince) => (typedSince === draft ? undefined : typedSince)),
      });
    };
    const question = questionOnPrice(typedOver.current, typed, language);
    if (question) ask({ question, onConfirm });
    else onConfirm();
  }

  function closeQuestion(): void {
    setAsked(undefined);
    setDraft(undefined);
  }

  // Turning to another section removes the row: on a phone, without taking the focus from it first.
  const leave = useEffectEvent(() => {
    const giveUp = (): void => showToast(say.priceNotSaved(label));
    if (asked) giveUp();
    else if (isTyping.current) save(giveUp);
  });
  useEffect(() => () => leave(), []);

  return (
    <>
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
          if (!isTyping.current) typedOver.current = offer;
          isTyping.current = true;
          setDraft(typed);
        }}
        onBlur={() => save(setAsked)}
      />
      {asked && <ConfirmSheet {...asked} onClose={closeQuestion} />}
    </>
  );
}
