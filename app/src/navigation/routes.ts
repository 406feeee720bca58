import type { NavigatorScreenParams } from '@react-navigation/native';

export const CUSTOMER_TAB_PATHS = { Shops: 'shops', Orders: 'orders', Account: 'account' } as const;

export const COUNTER_TAB_PATHS = {
  Board: 'counter',
  Catalog: 'counter/catalog',
  Slots: 'counter/slots',
  ShopHome: 'counter/shop',
} as const;

/** Every screen has an address, from which its parameters follow. Those under `counter` are a shop's. */
export const STACK_PATHS = {
  SignIn: 'sign-in',
  Scanner: 'scan',
  Shop: 's/:qrSlug',
  Request: 's/:qrSlug/request',
  Basket: 'basket',
  Slot: 'basket/slot',
  Checkout: 'basket/checkout',
  Order: 'orders/:orderId',
  EditOrder: 'orders/:orderId/edit',
  Chat: 'orders/:orderId/chat',
  Receipt: 'receipts/:receiptId',
  Notifications: 'notifications',
  Invitation: 'invitation',
  DeleteAccount: 'account/delete',

  CounterOrder: 'counter/orders/:orderId',
  Proposal: 'counter/orders/:orderId/proposal',
  CounterChat: 'counter/orders/:orderId/chat',
  CuttingList: 'counter/cutting-list',
  ProductEditor: 'counter/catalog/product/:productId?',
  BoxEditor: 'counter/catalog/box/:boxId?',
  PriceListImport: 'counter/catalog/import',
  ShopProfile: 'counter/shop/profile',
  OpeningHours: 'counter/shop/hours',
  Poster: 'counter/shop/poster',
  Staff: 'counter/shop/staff',
  BlockedCustomers: 'counter/shop/blocked',
  Takings: 'counter/shop/takings/:view?',
  Allergens: 'counter/catalog/allergens',
  Families: 'counter/catalog/families',
  Payments: 'counter/shop/payments',
  PaymentsDone: 'payments/done',
  TakeOrder: 'counter/new-order',
  ChangeTakenOrder: 'counter/orders/:orderId/change',
  ChangeLines: 'counter/orders/:orderId/lines',
  ProductTotals: 'counter/totals',
  Scale: 'counter/shop/scale',
  Guide: 'counter/shop/guide',
  SpecialDays: 'counter/slots/special-days/:specialDaysId?',
  CounterAccount: 'counter/account',
} as const;

const PATHS = { ...CUSTOMER_TAB_PATHS, ...COUNTER_TAB_PATHS, ...STACK_PATHS };

export type ScreenName = keyof typeof PATHS;

const FOR_VISITORS: readonly ScreenName[] = [
  'Shops',
  'Account',
  'SignIn',
  'Scanner',
  'Shop',
  'Basket',
  'Slot',
  'PaymentsDone',
];

export function audienceOf(name: ScreenName): 'anybody' | 'account' | 'staff' {
  if (FOR_VISITORS.includes(name)) return 'anybody';
  return PATHS[name].startsWith('counter') ? 'staff' : 'account';
}

type ParamsIn<Path> = Path extends `${string}:${infer Name}?`
  ? Partial<Record<Name, string>> | undefined
  : Path extends `${string}:${infer Name}/${string}`
    ? Record<Name, string>
    : Path extends `${string}:${infer Name}`
      ? Record<Name, string>
      : undefined;

type ParamList<Paths> = { -readonly [Name in keyof Paths]: ParamsIn<Paths[Name]> };

export type RootParams = ParamList<typeof STACK_PATHS> & {
  Customer: NavigatorScreenParams<ParamList<typeof CUSTOMER_TAB_PATHS>> | undefined;
  Counter: NavigatorScreenParams<ParamList<typeof COUNTER_TAB_PATHS>> | undefined;
};

/** A screen's props are the parameters of its address. */
export type ScreenProps<Name extends ScreenName> = NonNullable<ParamList<typeof PATHS>[Name]>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation takes its types
    interface RootParamList extends RootParams {}
  }
}
