import { Note, orBlank } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { proposalText } from '@butcher/core/locales/butcher/proposal';
import { basicText } from '@butcher/core/locales/common/basics';
import { capitalize } from '@butcher/core/locales/formats';
import { enteredLinesOf, estimateOfEntered } from '@butcher/core/rules/entered-lines';
import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useOrder, useOrderWrite } from '../../api/orders';
import { contentsOf } from '../../common/order/contents';
import { RequestCard } from '../../common/order/RequestCard';
import { useFormats, useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveWhen } from '../../navigation/use-leave-when';
import { Button } from '../../ui/Button';
import { UnsavedGuard } from '../../ui/confirm';
import { FormField, useSchemaForm } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { AmountRow, Fact } from '../../ui/rows';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Failure, shownData } from '../../ui/states';
import { Text } from '../../ui/Text';
import { ProposalLines } from './ProposalLines';
import { proposalLineOf, withLine, wordingIn, wordingOf } from './proposed-lines';

const NoteForm = v.object({ note: orBlank(Note) });

function Total({ cents, budgetCents }: { cents: number; budgetCents: number | null }): ReactNode {
  const say = useText(proposalText);
  const { euros } = useFormats();
  return (
    <Stack gap="none">
      <AmountRow label={say.total} cents={cents} isTotal />
      {budgetCents !== null && (
        <Text variant="label" color={cents > budgetCents ? 'bad' : 'good'}>
          {cents > budgetCents
            ? say.overBudget(euros(budgetCents), euros(cents - budgetCents))
            : say.withinBudget(euros(budgetCents))}
        </Text>
      )}
    </Stack>
  );
}

function Composer({ order }: { order: Order }): ReactNode {
  const say = useText(proposalText);
  const basics = useText(basicText);
  const { stages, deletedCustomer } = useText(counterText);
  const format = useFormats();
  const navigation = useNavigation();
  // What is written here replaces only a proposal that its writer knows of.
  const [known, setKnown] = useState(order);
  const [lines, setLines] = useState(() => enteredLinesOf(order.lines));
  const {
    control,
    submit,
    reset,
    formState: { isDirty },
  } = useSchemaForm(NoteForm, { note: order.proposalNote ?? '' });
  const proposal = useOrderWrite('send_proposal', 'shop');
  const [lastSent, setLastSent] = useState<string>();
  const { id: orderId, version } = order;
  const isReplaced = wordingIn(order) !== wordingIn(known);
  // The order shows that it went through, even if the answer was lost.
  const isSent = proposal.isSuccess || (isReplaced && wordingIn(order) === lastSent);
  const seeOrder = (): void => navigation.dispatch(StackActions.popTo('CounterOrder', { orderId }));
  useLeaveWhen(isSent, seeOrder);

  const written = lines.map(proposalLineOf);
  const hasChanges = isDirty || wordingOf(written, known.proposalNote) !== wordingIn(known);
  const isClosed = !order.actions.includes('send_proposal');
  const pickup = format.moment(order.slotStart, order.today);
  const send = submit(({ note }) => {
    setLastSent(wordingOf(written, note));
    proposal.mutate({ orderId, version, note, lines: written });
  });

  function takeLatest(): void {
    setKnown(order);
    setLines(enteredLinesOf(order.lines));
    reset({ note: order.proposalNote ?? '' });
  }

  function footer(): ReactNode {
    if (isClosed) {
      return (
        <Notice tone="bad" text={say.closed(stages[order.stage])}>
          <Button label={basics.seeOrder} onPress={seeOrder} />
        </Notice>
      );
    }
    if (isReplaced && !isSent && !proposal.isPending) {
      return (
        <Notice tone="bad" text={say.replaced(contentsOf(order, format))}>
          <Button label={say.takeLatest} look="outline" onPress={takeLatest} />
          <Button label={say.keepMine} look="outline" onPress={() => setKnown(order)} />
        </Notice>
      );
    }
    return (
      <>
        {order.slotStart.at !== known.slotStart.at && <Notice tone="warn" text={say.moved(pickup)} />}
        <Total cents={estimateOfEntered(lines)} budgetCents={order.budgetCents} />
        <Failure error={proposal.error} />
        <Button
          label={say.send}
          writes
          disabled={lines.length === 0}
          busy={proposal.isPending}
          onPress={send}
        />
      </>
    );
  }

  return (
    <Screen title={say.title} footer={footer()}>
      <Stack gap="xs">
        <Fact glyph={User} strong text={order.customerName ?? deletedCustomer} />
        <Fact glyph={Clock} strong text={capitalize(pickup)} />
      </Stack>
      <RequestCard order={order} />
      <ProposalLines
        qrSlug={order.shop.qrSlug}
        lines={lines}
        onChange={(line) => setLines(withLine(lines, line))}
      />
      <FormField control={control} name="note" label={say.note} placeholder={say.noteExample} multiline />
      <UnsavedGuard when={hasChanges && !isSent && !isClosed} />
    </Screen>
  );
}

export function ProposalScreen({ orderId }: ScreenProps<'Proposal'>): ReactNode {
  const say = useText(proposalText);
  const reading = useOrder(orderId, 'shop');
  const order = shownData(reading);
  return order ? <Composer order={order} /> : <PendingScreen title={say.title} reading={reading} />;
}
