import type { Shop } from '../contract/shops.ts';
import type { Drawing } from './drawings.ts';
import { light } from './values.ts';

// Paint and canvas keep their colours after dark.
const { accent: oxblood, ink: black, paper: cream, tint: linen, line: canvas, muted: walnut } = light;

const PAINTS = [
  { ground: oxblood, letters: cream, stripe: oxblood },
  { ground: linen, letters: oxblood, stripe: oxblood },
  { ground: black, letters: cream, stripe: oxblood },
  { ground: linen, letters: black, stripe: walnut },
] as const;
const STRIPE_WIDTHS = [16, 21, 28] as const;
const SPECIALITIES = [
  'steak',
  'roast-chicken',
  'ham-shank',
  'sliced-sausage',
  'meat',
  'sausage',
  'meat-cleaver',
] as const satisfies Drawing[];

type Identity = Pick<Shop, 'id'>;

/** Always the same choice for one shop. The lists' lengths share no factor, so every combination occurs. */
const choiceOf = <Choice>({ id }: Identity, choices: readonly [Choice, ...Choice[]]): Choice =>
  choices[Number.parseInt(id.slice(-8), 16) % choices.length] ?? choices[0];

type Paint = Record<'ground' | 'letters' | 'stripe' | 'canvas', string> & { stripeWidth: number };

/** The colours of a shop's sign and awning. */
export const paintOf = (shop: Identity): Paint => ({
  ...choiceOf(shop, PAINTS),
  canvas,
  stripeWidth: choiceOf(shop, STRIPE_WIDTHS),
});

export const specialityOf = (shop: Identity): Drawing => choiceOf(shop, SPECIALITIES);

/** A shop's page in a wide window: when it gets a grid, when it gets side panes, and how wide those are. */
export const SHOP_PANES = { gridFromWidth: 720, fromWidth: 1140, families: 190, basket: 320 } as const;
