import { BagPlace as TypedPlace } from '@butcher/core/contract/order-book';
import type { Order, OrderStage } from '@butcher/core/contract/orders';
import { handoverText } from '@butcher/core/locales/common/handover';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useOrderWrite } from '../../api/orders';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';

const PlaceForm = v.object({ bagPlace: TypedPlace });
const BAGGED: OrderStage[] = ['packing', 'ready', 'uncollected'];

function PlaceSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const say = useText(handoverText);
  const { control, submit } = useSchemaForm(PlaceForm, { bagPlace: order.bagPlace ?? '' });
  const placing = useOrderWrite('set_bag_place', 'shop', onClose);
  const save = submit((typed) => placing.mutate({ orderId: order.id, ...typed }));
  return (
    <Sheet title={say.bagPlace} onClose={onClose}>
      <FormField
        control={control}
        name="bagPlace"
        label={say.bagPlace}
        hideLabel
        hint={say.bagPlaceHint}
        large
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        onSubmitEditing={save}
      />
      <Failure error={placing.error} />
      <Button label={say.saveBagPlace} writes busy={placing.isPending} onPress={save} />
    </Sheet>
  );
}

/** Where the bag is in the cold room. It is asked for only once there is a bag. */
export function BagPlace({ order }: { order: Order }): ReactNode {
  const say = useText(handoverText);
  const [isEditing, setEditing] = useState(false);
  const { bagPlace, stage } = order;
  if (bagPlace === null ? !BAGGED.includes(stage) : stage === 'collected') return null;
  return (
    <>
      <Button
        label={bagPlace === null ? say.noteBagPlace : say.bagIsAt(bagPlace)}
        look="link"
        glyph={Refrigerator}
        onPress={() => setEditing(true)}
      />
      {isEditing && <PlaceSheet order={order} onClose={() => setEditing(false)} />}
    </>
  );
}
