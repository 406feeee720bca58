import { ApiError } from '@butcher/core/contract/errors';
import { describeLine, describePickup, takingText } from '@butcher/core/locales/butcher/taking';
import { describeError } from '@butcher/core/locales/errors';
import { capitalize } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import type { TypedOrder } from '@butcher/core/rules/typed-orders';
import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';
import { useLanguage, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Choices';
import { ConfirmButton } from '../../ui/confirm';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { keepDraft, toCorrect, useDrafts, type Draft } from './drafts';
import { dequeue, useSavedOrders, type SavedOrder } from './saved-orders';

function nameOf({ typed, seen }: Draft, language: Language): string {
  const say = takingText[language].unsent;
  const name = typed.contact.name.trim() || say.nameless;
  return seen ? say.changeOf(name, seen.number) : name;
}

export function TypedContent({ typed }: { typed: TypedOrder }): ReactNode {
  const language = useLanguage();
  return (
    <Stack gap="none">
      <Text variant="strong">
        {[capitalize(describePickup(typed, language)), typed.contact.phone].filter(Boolean).join(' · ')}
      </Text>
      {typed.lines.map((line) => (
        <Text key={line.id}>{describeLine(line, language)}</Text>
      ))}
      {typed.teamNote !== '' && <Text variant="detail">{typed.teamNote}</Text>}
    </Stack>
  );
}

function Remedies({
  saved,
  onCorrect,
}: {
  saved: SavedOrder;
  onCorrect: (saved: SavedOrder) => void;
}): ReactNode {
  const say = useText(takingText).unsent;
  // A change that may have arrived would come back as a colleague's, so it is corrected once it is answered.
  const isCorrectable = saved.refusal !== null || saved.draft.seen === null;
  return (
    <Row wrap>
      {isCorrectable && <Button label={say.correct} look="outline" onPress={() => onCorrect(saved)} />}
      <ConfirmButton
        label={say.drop.confirm}
        look="danger"
        writes={false}
        question={say.drop}
        onPress={() => void dequeue(saved.id)}
      />
    </Row>
  );
}

interface UnsentOrdersProps {
  /** Leaves out all but the changes to this order. */
  orderId?: string;
  /** For the screen that takes orders: the draft that it shows, and how it takes up another. */
  inHand?: { draftId: string; takeUp: (draft: Draft) => void };
}

/** What was typed on this device and is not in the order book: refused, waiting to be sent, or unfinished. */
export function UnsentOrders({ orderId, inHand }: UnsentOrdersProps): ReactNode {
  const language = useLanguage();
  const say = takingText[language].unsent;
  const navigation = useNavigation();
  const { shopId } = useWorkplace();
  const [shownId, setShownId] = useState<string>();

  const concerns = (draft: Draft): boolean => draft.shopId === shopId && draft.id === (orderId ?? draft.id);
  const drafts = useDrafts(shopId);
  const unfinished = drafts.filter((draft) => concerns(draft) && draft.id !== inHand?.draftId);
  const savedOrders = useSavedOrders().filter(({ draft }) => concerns(draft));
  const waiting = savedOrders.filter(({ refusal }) => !refusal);
  const shown = waiting.find(({ id }) => id === shownId);
  if (savedOrders.length + unfinished.length === 0) return null;

  function resume(draft: Draft): void {
    keepDraft(draft);
    if (draft.seen) navigation.navigate('ChangeTakenOrder', { orderId: draft.id });
    else if (inHand) inHand.takeUp(draft);
    else navigation.navigate('TakeOrder');
  }

  /** One that waits goes on waiting until its correction is saved. */
  function correct({ id, draft, refusal }: SavedOrder): void {
    setShownId(undefined);
    resume(drafts.find((begun) => begun.id === draft.id) ?? toCorrect(draft));
    if (refusal) void dequeue(id);
  }

  return (
    <Stack gap="s">
      {savedOrders.map(
        (saved) =>
          saved.refusal && (
            <Notice
              key={saved.id}
              tone="bad"
              text={say.refused(
                nameOf(saved.draft, language),
                describeError(new ApiError(saved.refusal.code, saved.refusal), language),
              )}
            >
              <TypedContent typed={saved.draft.typed} />
              <Remedies saved={saved} onCorrect={correct} />
            </Notice>
          ),
      )}
      {waiting.length > 0 && (
        <Notice tone="warn" glyph={CloudUpload} text={say.waiting(waiting.length)}>
          <Row wrap gap="s">
            {waiting.map(({ id, draft }) => (
              <Chip key={id} label={nameOf(draft, language)} onPress={() => setShownId(id)} />
            ))}
          </Row>
        </Notice>
      )}
      {unfinished.length > 0 && (
        <Row wrap gap="s" role="group" aria-label={say.unfinished}>
          <Text variant="label" color="warn">
            {say.unfinished}
          </Text>
          {unfinished.map((draft) => (
            <Chip key={draft.id} label={nameOf(draft, language)} onPress={() => resume(draft)} />
          ))}
        </Row>
      )}
      {shown && (
        <Sheet title={nameOf(shown.draft, language)} onClose={() => setShownId(undefined)}>
          <TypedContent typed={shown.draft.typed} />
          <Remedies saved={shown} onCorrect={correct} />
        </Sheet>
      )}
    </Stack>
  );
}
