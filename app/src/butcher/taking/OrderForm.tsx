import type { OrderLine } from '@butcher/core/contract/order-lines';
import { describePickup, takingText } from '@butcher/core/locales/butcher/taking';
import { orderText } from '@butcher/core/locales/common/order';
import { describeTillAmount } from '@butcher/core/locales/common/till';
import { capitalize } from '@butcher/core/locales/formats';
import { estimateOfEntered, atTodaysPrices, type EnteredLine } from '@butcher/core/rules/entered-lines';
import { quantityOf } from '@butcher/core/rules/offers';
import { priceLine } from '@butcher/core/rules/pricing';
import type { TypedOrder } from '@butcher/core/rules/typed-orders';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactNode } from 'react';
import { useLanguage } from '../../device/language';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Field } from '../../ui/Field';
import { Stack, TwoPanes } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { problemsIn, warningOfLine, type Problems } from './checks';
import { ContactFields } from './ContactFields';
import { dropDraft, isUntouched, keepDraft, toSave, typeInto, type Draft } from './drafts';
import { LastOrder } from './LastOrder';
import { LinesEditor, type LinesEditorHandle } from './LinesEditor';
import { PickupFields } from './PickupFields';
import { dequeue, enqueue, useSavedOrders } from './saved-orders';
import { useDay } from './use-day';
import { useItems } from './use-items';

/** What is read back to the caller: when, and about how much. */
function Summary({ typed }: { typed: TypedOrder }): ReactNode {
  const language = useLanguage();
  const amount = describeTillAmount(
    {
      payment: { tillCents: estimateOfEntered(typed.lines), tillIsEstimate: true },
      lines: typed.lines.map(({ offer, quantity }) => ({
        ...priceLine(offer, quantity),
        unavailable: false,
      })),
    },
    language,
  );
  const summary = [describePickup(typed, language), amount].filter(Boolean).join(' · ');
  return (
    summary !== '' && (
      <Text variant="label" centered>
        {capitalize(summary)}
      </Text>
    )
  );
}

interface OrderFormProps {
  title: string;
  actions?: ReactNode;
  draft: Draft;
  /** Why it cannot be saved, whatever is typed. What to do about it is among the children. */
  obstacle?: string;
  /** The order's lines that were marked unavailable. One stays so unless its quantity changes. */
  unavailable?: OrderLine[];
  /** The draft is in the queue, or has been cleared. */
  onDone?: () => void;
  /** Shown above the form. */
  children: ReactNode;
}

/** The screen on which an order is taken or changed. Every key and tap is kept on the device. */
export function OrderForm({
  title,
  actions,
  draft,
  obstacle,
  unavailable = [],
  onDone,
  children,
}: OrderFormProps): ReactNode {
  const language = useLanguage();
  const say = takingText[language];
  const { items } = useItems(draft.shopId);
  const lines = atTodaysPrices(draft.typed.lines, items ?? []);
  const isMissing = ({ id, isKept, quantity }: EnteredLine): boolean =>
    isKept && unavailable.some((line) => line.id === id && quantityOf(line) === quantity);
  const day = useDay(draft);
  const linesEditor = useRef<LinesEditorHandle>(null);

  const found = problemsIn(toSave(draft), day.now.date, language);
  const parts = Object.keys(say.parts) as (keyof Problems)[];
  // Only what stopped the last try is pointed out, and never what is being typed since.
  const [refused, setRefused] = useState<Problems>({});
  const wrongParts = parts.filter((part) => found[part] !== undefined && found[part] === refused[part]);
  const problems: Problems = Object.fromEntries(wrongParts.map((part) => [part, found[part]]));

  function finish(): void {
    dropDraft(draft.id);
    onDone?.();
  }

  const earlierSavings = useSavedOrders().filter((saved) => saved.draft.id === draft.id);
  const saving = useMutation({
    async mutationFn() {
      await enqueue({ id: randomUUID(), draft: toSave(draft) });
      await Promise.all(earlierSavings.map(({ id }) => dequeue(id)));
    },
    onSuccess: finish,
  });

  function save(): void {
    if (!parts.some((part) => found[part])) return saving.mutate();
    setRefused(found);
    // A number that was typed in the search gets a field to be corrected in.
    if (found.phone) keepDraft(toSave(draft));
  }

  const footer = (
    <>
      {wrongParts.length > 0 ? (
        <Notice tone="bad" text={say.toCheck(wrongParts.map((part) => say.parts[part]))} />
      ) : (
        <Summary typed={{ ...draft.typed, lines: lines.filter((line) => !isMissing(line)) }} />
      )}
      {obstacle !== undefined && <Notice tone="warn" text={obstacle} />}
      {saving.isError && <Notice tone="bad" text={say.notStored} />}
      <Button
        label={draft.seen ? say.saveChange : say.save}
        busy={saving.isPending}
        disabled={obstacle !== undefined || (draft.seen !== null && isUntouched(draft))}
        onPress={save}
      />
    </>
  );

  return (
    <Screen wide title={title} actions={actions} footer={footer} scrollsToTopOn={obstacle}>
      {children}
      <TwoPanes
        aside={
          <>
            <Stack gap="s">
              <Heading>{say.pickup.heading}</Heading>
              <PickupFields draft={draft} day={day} problems={problems} />
            </Stack>
            <Field
              label={say.pickup.teamNote}
              value={draft.typed.teamNote}
              onChangeText={(teamNote) => typeInto(draft, { teamNote })}
              error={problems.teamNote}
              growing
            />
            {!isUntouched(draft) && (
              <ConfirmButton
                label={say.discard.confirm}
                look="danger"
                writes={false}
                question={say.discard}
                onPress={finish}
              />
            )}
          </>
        }
      >
        <Stack gap="s">
          <Heading>{say.contact.heading}</Heading>
          <ContactFields
            draft={draft}
            problems={problems}
            onDone={() => linesEditor.current?.focusSearch()}
          />
        </Stack>
        <Stack gap="s">
          <Heading>{say.lines.heading}</Heading>
          <LinesEditor
            ref={linesEditor}
            lines={lines}
            onChange={(changed) => typeInto(draft, { lines: changed })}
            warningOf={(line) =>
              isMissing(line)
                ? orderText[language].unavailable
                : items && warningOfLine(line, draft, items, day, language)
            }
            search={{
              value: draft.soughtProduct,
              onChangeText: (soughtProduct) => keepDraft({ ...draft, soughtProduct }),
              error: problems.lines,
            }}
          />
          {items && <LastOrder draft={draft} items={items} today={day.now.date} />}
        </Stack>
      </TwoPanes>
    </Screen>
  );
}
