export const TEST_CARDS = {
  approve: '4242 4242 4242 4242',
  decline: '4000 0000 0000 0002',
  challenge: '4000 0000 0000 3220',
  lose_reply: '4000 0000 0000 0119',
  // These work while their owner is there, and then fail the hold that they were saved for.
  later_decline: '4000 0000 0000 0341',
  later_expire: '4000 0000 0000 0069',
  later_challenge: '4000 0027 6000 3184',
  later_lose_reply: '4000 0000 0000 0127',
} as const;

export type CardBehaviour = keyof typeof TEST_CARDS;

export const CARD_BEHAVIOURS = Object.keys(TEST_CARDS) as CardBehaviour[];

const digitsOf = (number: string): string => number.replace(/\D/g, '');

/** Any other number is refused, so that nobody leaves a real card in a development database. */
export const behaviourOf = (number: string): CardBehaviour | undefined =>
  CARD_BEHAVIOURS.find((behaviour) => digitsOf(TEST_CARDS[behaviour]) === digitsOf(number));
