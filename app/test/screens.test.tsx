import { expect, test } from '@jest/globals';
import { waitFor, screen } from '@testing-library/react-native';
import { startBasket, useBasket } from '../src/customer/basket/basket';
import { chosenLineOf } from '../src/customer/basket/selection';
import { COUNTER_TAB_PATHS, CUSTOMER_TAB_PATHS, STACK_PATHS } from '../src/navigation/routes';
import { stage, startApp } from './start-app';

const { shop, customer, orders } = stage;

/** Something that each screen shows only once its own data has arrived. */
const SIGNS_OF_LIFE = {
  Shops: 'Maison Vernay',
  Orders: 'Supplement to approve',
  Account: 'Sign out',
  SignIn: 'Send me a code',
  Scanner: /Point at the QR code/,
  Shop: 'Bavette',
  Request: '09:00',
  Basket: 'Choose a pickup time',
  Slot: '09:00',
  Checkout: '€17.25',
  Order: 'Accept · €42.00',
  EditOrder: 'Quantities',
  Chat: 'Boned, please',
  Receipt: /Vernay SARL/,
  Notifications: /Maison Vernay/,
  Invitation: /No invitation/i,
  DeleteAccount: 'What is erased',
  Board: /Odette Martin/,
  Catalog: 'Bavette',
  Slots: /09:00/,
  ShopHome: 'Takings',
  CounterOrder: 'Revise the proposal',
  Proposal: 'Send the proposal',
  CounterChat: 'Boned, please',
  CuttingList: 'Bavette',
  ProductEditor: 'Mustard',
  BoxEditor: 'Mustard',
  PriceListImport: /CSV/,
  ShopProfile: /SIRET/,
  OpeningHours: /Monday/,
  Poster: /Print/,
  Staff: /Hélène Vernay/,
  Takings: /€15\.00/,
  ProductTotals: 'Totals by product',
  Scale: 'Scale labels',
  SpecialDays: /special days/i,
  Guide: 'Telephone orders',
  TakeOrder: /morning/i,
  ChangeTakenOrder: /no longer|cannot/i,
  ChangeLines: 'See the order',
  Allergens: 'Bavette',
  Families: 'No families yet',
  BlockedCustomers: 'No customer is blocked',
  Payments: 'Get paid for your sales',
  PaymentsDone: 'Go back to the app',
  CounterAccount: 'Sign out',
};

const PARAMETERS = {
  qrSlug: shop.qrSlug,
  orderId: orders.proposed.id,
  receiptId: orders.ready.receipts[0].id,
  productId: shop.beef,
  boxId: shop.box,
};

test.each(Object.entries({ ...CUSTOMER_TAB_PATHS, ...COUNTER_TAB_PATHS, ...STACK_PATHS }))(
  '%s opens from its link',
  async (name, path) => {
    startBasket(shop, orders.paid.lines.map(chosenLineOf));
    useBasket.setState({ slot: orders.paid.slotStart });
    await startApp(
      path.startsWith('counter') ? shop.owner : customer,
      `/${path.replace(/:(\w+)\??/, (_, key) => PARAMETERS[key] ?? '')}`,
    );
    await waitFor(() => expect(screen.getAllByText(SIGNS_OF_LIFE[name])[0]).toBeOnTheScreen());
  },
);

test.each([
  ['paid', 'Confirm the weights'],
  ['overweight', 'Waive €3.75'],
  ['ready', 'Hand over the order'],
])('the counter shows the next step of an order that is %s', async (step, action) => {
  await startApp(shop.owner, `/counter/orders/${orders[step].id}`);
  expect(await screen.findByRole('button', { name: action })).toBeOnTheScreen();
});
