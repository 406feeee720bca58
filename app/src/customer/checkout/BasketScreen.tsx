import { catalogText } from '@butcher/core/locales/common/catalog';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { LIMITS } from '@butcher/core/rules/limits';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { EditableLine } from '../../common/catalog/EditableLine';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Card, Row, Ruled } from '../../ui/layout';
import { Badge, Notice } from '../../ui/Notice';
import { AmountRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Failure } from '../../ui/states';
import { Heading } from '../../ui/Text';
import { amendLine, useBasket, type PricedLine } from '../basket/basket';
import { WithdrawnNotice } from '../basket/WithdrawnNotice';
import { obstacleTo } from './obstacle';
import { WithBasket, type PricedBasket } from './WithBasket';

function Line({ line: { item, quantity, note }, today }: { line: PricedLine; today: string }): ReactNode {
  const say = useText(checkoutText);
  const { soldOut, removeLine } = useText(catalogText);
  const format = useFormats();
  const [isNoting, setNoting] = useState(false);
  const hasNote = isNoting || note !== null;
  const formerCents =
    useBasket(({ repriced }) => repriced.find(({ itemId }) => itemId === item.id)?.formerCents) ??
    item.priceCents;
  return (
    <EditableLine
      offer={item}
      quantity={quantity}
      onChange={(next) => amendLine(item.id, { quantity: next })}
    >
      {item.soldOutOn === today && <Badge tone="warn" text={soldOut} />}
      {formerCents !== item.priceCents && (
        <Badge tone="warn" text={say.repriced(format.unitPrice({ ...item, priceCents: formerCents }))} />
      )}
      {hasNote && (
        <Field
          label={say.note(item.label)}
          placeholder={say.noteExample}
          maxLength={LIMITS.lineNoteLength}
          autoFocus={isNoting}
          value={note ?? ''}
          onChangeText={(typed) => amendLine(item.id, { note: typed })}
        />
      )}
      <Row wrap>
        {!hasNote && (
          <Button label={say.addNote} look="link" glyph={Pencil} onPress={() => setNoting(true)} />
        )}
        <Button
          label={removeLine}
          look="link"
          style={{ marginLeft: 'auto' }}
          onPress={() => amendLine(item.id, { quantity: 0 })}
        />
      </Row>
    </EditableLine>
  );
}

function Basket(basket: PricedBasket): ReactNode {
  const { shop, lines, estimateCents, today } = basket;
  const say = useText(checkoutText);
  const navigation = useNavigation();
  const obstacle = obstacleTo(basket);
  return (
    <Screen
      title={say.basket}
      footer={
        <>
          <AmountRow label={say.estimate} cents={estimateCents} isTotal />
          <Failure error={obstacle} />
          <Button
            label={say.chooseSlot}
            writes
            disabled={Boolean(obstacle)}
            onPress={() => navigation.navigate('Slot')}
          />
        </>
      }
    >
      <WithdrawnNotice />
      <Card>
        <Ruled>
          <Heading>{shop.name}</Heading>
          {lines.map((line) => (
            <Line key={line.itemId} line={line} today={today} />
          ))}
          <Button
            label={say.addItems}
            look="link"
            glyph={Plus}
            onPress={() => navigation.navigate('Shop', { qrSlug: shop.qrSlug }, { pop: true })}
          />
        </Ruled>
      </Card>
      {lines.some(({ item }) => item.pricingMode === 'weight') && <Notice text={say.weighedItems} />}
    </Screen>
  );
}

export const BasketScreen = (): ReactNode => (
  <WithBasket title={useText(checkoutText).basket} screen={Basket} />
);
