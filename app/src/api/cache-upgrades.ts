import type { Upgrade } from '../device/stored-state';

type Stored = Record<string, unknown>;

/** Fills in every object, however deep. Each function is keyed by a field that only its kind of object has. */
const withDefaults =
  (defaults: Record<string, (found: Stored) => Stored>): Upgrade =>
  (stored) =>
    JSON.parse(JSON.stringify(stored), (_, value: unknown) => {
      if (!value || typeof value !== 'object') return value;
      return Object.entries(defaults)
        .filter(([field]) => field in value)
        .reduce((found, [, defaultsOf]) => ({ ...defaultsOf(found), ...found }), value as Stored);
    }) as Stored;

const STAGES: Partial<Record<string, string>> = {
  pending: 'supplement_pending',
  refused: 'supplement_refused',
};

/** Each gives the answers kept by one release the fields that the next one's screens read. */
export const CACHE_UPGRADES: Upgrade[] = [
  withDefaults({
    supplementStatus: ({ state, supplementStatus }) => ({
      stage: state === 'preparing' ? (STAGES[String(supplementStatus)] ?? 'weighing') : state,
      // Only the server can tell, and screens say nothing of a status that they do not know.
      payment: {
        method: 'hold',
        status: 'unknown',
        heldCents: 0,
        weighBy: null,
        paidCents: 0,
        refundableCents: 0,
        tillCents: 0,
        tillIsEstimate: false,
      },
      version: 0,
      pendingAmendment: false,
      answerBy: null,
      refunds: [],
      customerKind: 'account',
      contactId: null,
      halfDay: null,
      bagPlace: null,
      teamNote: null,
      ifMissing: 'ask',
      agreedLines: [],
      proposedChange: null,
      codeRule: 'required',
      ticks: [],
      customerPhone: null,
    }),
    nextBefore: () => ({ olderOpenOrders: [] }),
    takesOrders: () => ({ reopensOn: null, announcements: [] }),
    days: () => ({ families: [], boxedProducts: [] }),
    corrects: () => ({ tillCents: 0, refunds: [] }),
    stepsLeft: () => ({ unstatedAllergens: 0 }),
    slotCounts: () => ({ specialDays: [], dailyLimits: [] }),
    products: () => ({ families: [], occasions: [], stocks: [] }),
    soldOutOn: () => ({ origin: null, noticeHours: null, weekdays: null, alcohol: false }),
    unitPriceCents: () => ({ usualQuantity: null }),
    pricingMode: () => ({ family: null, choices: [], code: null, alcohol: false }),
  }),
  withDefaults({ takesOrders: () => ({ hasFreeSlot: true }), stepsLeft: () => ({ hasFreeSlot: true }) }),
];
