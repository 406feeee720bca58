import type { OperationName } from '@butcher/core/contract/operations';
import type { RealtimeEvent } from '@butcher/core/contract/realtime';
import { isLiveFor, type Touched } from './refresh';

const isReadOf =
  (names: readonly OperationName[]): Touched =>
  ({ queryKey }) =>
    names.includes(queryKey[0] as OperationName);

const CATALOG = isReadOf([
  'get_catalog',
  'get_product',
  'get_box',
  'list_sold_out_lines',
  'get_shop_standing',
  'get_shop',
  'get_cutting_list',
  'get_scale',
]);

const SETTINGS = isReadOf([
  'get_schedule',
  'get_shop_profile',
  'get_shop_standing',
  'get_shop',
  'list_slots',
  'get_day_load',
  'get_scale',
]);

const NOTIFICATIONS = isReadOf(['list_notifications', 'list_unread_notifications']);

const EVERYTHING: Touched = () => true;

const WRITES: Partial<Record<OperationName, Touched>> = {
  save_product: CATALOG,
  save_box: CATALOG,
  set_item_price: CATALOG,
  set_item_sold_out: CATALOG,
  set_item_visible: CATALOG,
  delete_item: CATALOG,
  set_allergens: CATALOG,
  move_family: CATALOG,
  rename_family: CATALOG,
  set_scale_layout: SETTINGS,
  set_scale_code: SETTINGS,
  mark_notifications_read: NOTIFICATIONS,
  mark_all_seen: isLiveFor(),
};

/** A notification has an event of its own. */
function touchedByOrder(orderId: string): Touched {
  const isLive = isLiveFor(orderId);
  return (query) => isLive(query) && !NOTIFICATIONS(query);
}

export function touchedByEvent(event: RealtimeEvent): Touched {
  if (event.type === 'order_changed') return touchedByOrder(event.orderId);
  if ('orderId' in event) return isLiveFor(event.orderId);
  if (event.type === 'catalog_changed') return CATALOG;
  if (event.type === 'shop_changed') return SETTINGS;
  return event.type === 'notifications_read' ? NOTIFICATIONS : EVERYTHING;
}

/** A write that is not listed and names no order may have touched anything. */
export function touchedByWrite(name: OperationName, input: object): Touched {
  const { orderId } = input as { orderId?: string };
  return WRITES[name] ?? (orderId === undefined ? EVERYTHING : touchedByOrder(orderId));
}
