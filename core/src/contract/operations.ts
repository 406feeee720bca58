import type { InferInput, InferOutput } from 'valibot';
import { accountOperations } from './account.ts';
import { blockingOperations } from './blocking.ts';
import { boardOperations } from './board.ts';
import { catalogEditingOperations } from './catalog-editing.ts';
import { catalogOperations } from './catalog.ts';
import { chatOperations } from './chat.ts';
import { counterOperations } from './counter.ts';
import { cuttingOperations } from './cutting.ts';
import { notificationOperations } from './notifications.ts';
import { orderBookOperations } from './order-book.ts';
import { orderingOperations } from './ordering.ts';
import { paymentOperations } from './payments.ts';
import { photoOperations } from './photos.ts';
import { placeOperations } from './places.ts';
import { priceListOperations } from './price-lists.ts';
import { receiptOperations } from './receipts.ts';
import { scaleOperations } from './scale.ts';
import { serviceOperations } from './service.ts';
import { shopSettingsOperations } from './shop-settings.ts';
import { shopOperations } from './shops.ts';
import { signInOperations } from './sign-in.ts';
import { slotOperations } from './slots.ts';

export const operations = {
  ...serviceOperations,
  ...signInOperations,
  ...accountOperations,
  ...placeOperations,
  ...shopOperations,
  ...catalogOperations,
  ...slotOperations,
  ...paymentOperations,
  ...orderingOperations,
  ...counterOperations,
  ...boardOperations,
  ...chatOperations,
  ...blockingOperations,
  ...photoOperations,
  ...notificationOperations,
  ...catalogEditingOperations,
  ...priceListOperations,
  ...shopSettingsOperations,
  ...orderBookOperations,
  ...cuttingOperations,
  ...scaleOperations,
  ...receiptOperations,
};

export type Operations = typeof operations;
export type OperationName = keyof Operations;
/** What a client sends. */
export type InputOf<Name extends OperationName> = InferInput<Operations[Name]['input']>;
/** What a handler receives, once checked and given its defaults. */
export type ValidInputOf<Name extends OperationName> = InferOutput<Operations[Name]['input']>;
export type OutputOf<Name extends OperationName> = InferOutput<Operations[Name]['output']>;
