import type { Order } from '@butcher/core/contract/orders';
import { changingLinesText } from '@butcher/core/locales/butcher/changing-lines';
import { headlineOf } from '@butcher/core/locales/butcher/counter';
import { basicText } from '@butcher/core/locales/common/basics';
import { describeAllergens } from '@butcher/core/locales/common/catalog';
import { lineChangeText } from '@butcher/core/locales/common/line-changes';
import { SIMILAR_MARGIN_PERCENT } from '@butcher/core/rules/consent';
import { draftedChange, holdsChange } from '@butcher/core/rules/drafted-change';
import {
  atTodaysPrices,
  enteredLinesOf,
  estimateOfEntered,
  staffLineOf,
  type EnteredLine,
} from '@butcher/core/rules/entered-lines';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useOrder, useOrderWrite } from '../../api/orders';
import { CallButton } from '../../common/order/Seller';
import { useLanguage, useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveWhen } from '../../navigation/use-leave-when';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { UnsavedGuard } from '../../ui/confirm';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { AmountRow } from '../../ui/rows';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Failure, shownData } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useItems } from '../taking/use-items';
import { ChangedLines } from './ChangedLines';

const CONSENTS = ['ask', 'telephone', 'counter'] as const;
type Consent = (typeof CONSENTS)[number];

interface ConsentChoiceProps {
  order: Order;
  entered: EnteredLine[];
  value: Consent;
  onChange: (consent: Consent) => void;
}

/** With what staff must tell a customer who agrees by word of mouth. */
function ConsentChoice({ order, entered, ...choice }: ConsentChoiceProps): ReactNode {
  const say = useText(changingLinesText);
  const language = useLanguage();
  return (
    <Stack gap="s">
      <Choices
        label={say.consent}
        options={CONSENTS.map((value) => ({ value, label: say.consents[value] }))}
        {...choice}
      />
      {order.ifMissing === 'similar' && (
        <Text variant="detail">{say.notSimilar(SIMILAR_MARGIN_PERCENT)}</Text>
      )}
      {entered.map(
        ({ id, isKept, offer }) =>
          !isKept && (
            <Text key={id} variant="detail">
              {offer.label} · {describeAllergens(offer.allergens, language)}
            </Text>
          ),
      )}
      <CallButton phone={order.customerPhone} />
    </Stack>
  );
}

function Change({ order, onRestart }: { order: Order; onRestart: () => void }): ReactNode {
  const say = useText(changingLinesText);
  const basics = useText(basicText);
  const language = useLanguage();
  const navigation = useNavigation();
  const { items = [] } = useItems(order.shop.id);
  const [version] = useState(order.version);
  const [edited, setEdited] = useState<EnteredLine[]>();
  const [sent, setSent] = useState<EnteredLine[]>();
  const [consent, setConsent] = useState<Consent>('ask');
  const changing = useOrderWrite('change_lines', 'shop');

  const entered = atTodaysPrices(
    edited ?? enteredLinesOf(order.lines.filter(({ unavailable }) => !unavailable)),
    items,
  );
  const { gone, wanted, isChanged, needs } = draftedChange(order, entered);
  const canChange = order.actions.includes('change_lines');
  const isOvertaken = order.version !== version || !canChange;
  const isDone = changing.isSuccess || (isOvertaken && sent !== undefined && holdsChange(order, sent));

  const seeOrder = (): void => navigation.dispatch(StackActions.popTo('CounterOrder', { orderId: order.id }));
  useLeaveWhen(isDone, seeOrder);

  if (isOvertaken) {
    return (
      <Screen title={say.title}>
        {!isDone && (
          <Notice tone="bad" text={canChange || edited ? say.overtaken : say.tooLate}>
            {canChange && <Button label={say.startAgain} onPress={onRestart} />}
            <Button label={basics.seeOrder} look="outline" onPress={seeOrder} />
          </Notice>
        )}
      </Screen>
    );
  }

  const spoken = needs === 'answer' && consent !== 'ask' ? consent : undefined;
  function edit(lines: EnteredLine[]): void {
    setEdited(lines);
    // What the customer agreed to was something else.
    setConsent('ask');
  }
  function send(): void {
    setSent(wanted);
    changing.mutate({ orderId: order.id, version, lines: wanted.map(staffLineOf), consent: spoken });
  }

  const { formerEstimate, newEstimate } = lineChangeText[language];
  const footer = (
    <>
      <Stack gap="none">
        <AmountRow label={formerEstimate} cents={order.estimateCents} />
        <AmountRow label={newEstimate} cents={estimateOfEntered(entered)} isTotal />
      </Stack>
      <Failure error={changing.error} />
      <Button
        label={needs === 'answer' && !spoken ? say.ask : say.save}
        writes
        disabled={!isChanged || entered.length === 0}
        busy={changing.isPending}
        onPress={send}
      />
    </>
  );

  return (
    <Screen title={say.title} footer={footer}>
      <Stack gap="none">
        <Text variant="strong">{headlineOf(order, language)}</Text>
        <Text>{say.wishes[order.ifMissing]}</Text>
      </Stack>
      <ChangedLines order={order} gone={gone} entered={entered} onChange={edit} />
      {needs === 'answer' ? (
        <ConsentChoice order={order} entered={entered} value={consent} onChange={setConsent} />
      ) : (
        isChanged && <Notice text={say.needs[needs]} />
      )}
      <UnsavedGuard when={isChanged && !isDone} />
    </Screen>
  );
}

export function ChangeLinesScreen({ orderId }: ScreenProps<'ChangeLines'>): ReactNode {
  const { title } = useText(changingLinesText);
  const reading = useOrder(orderId, 'shop');
  const order = shownData(reading);
  const [attempt, setAttempt] = useState(0);
  if (!order) return <PendingScreen title={title} reading={reading} />;
  return <Change key={attempt} order={order} onRestart={() => setAttempt(attempt + 1)} />;
}
