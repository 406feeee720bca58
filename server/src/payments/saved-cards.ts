import { ApiError } from '@butcher/core/contract/errors';
import type { InferResult } from 'kysely';
import { precompile, query } from '../platform/db/statements.ts';
import type { Context, Handler } from '../platform/http/handlers.ts';
import { spend } from '../platform/http/rate-limits.ts';
import { orUnavailable, PROVIDER_READS } from './patience.ts';

/** The provider is asked once for each. */
const MOST_SHOPS = 30;

const selectPayees = precompile(({ profileId }: { profileId: string }) =>
  query
    .selectFrom('private.gatewayCustomers as known')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(['customerId', 'shopId', 'known.paymentAccount', 'name as shopName'])
    .where('customerId', '=', profileId)
    .orderBy('known.id', 'desc')
    .limit(MOST_SHOPS),
);

/** Wherever the caller has opened a card page. Only the provider knows whether a card was kept. */
async function readPayees(context: Context): Promise<InferResult<ReturnType<typeof selectPayees>>> {
  const { db, caller } = context;
  await spend(context, PROVIDER_READS, caller.profileId);
  return db.asDatabaseOwner(caller).run(selectPayees(caller));
}

export const listSavedCards: Handler<'list_saved_cards'> = async (_, context) => {
  const byShop = (await readPayees(context)).map(async ({ shopName, ...parties }) => {
    const cards = await context.gateway.listCards(parties);
    return cards.map((card) => ({ ...card, shopId: parties.shopId, shopName }));
  });
  return { cards: (await orUnavailable(context, Promise.all(byShop))).flat() };
};

/** A card that has failed its hold is asked for nothing more. */
async function requireNotDependedOn({ db, caller }: Context, cardId: string): Promise<void> {
  const [dependent] = await db
    .asClerk(caller)
    .run(
      query
        .selectFrom('orders')
        .innerJoin('paymentSteps as saving', 'saving.id', 'cardStepId')
        .select('orderId')
        .where('orders.customerId', '=', caller.profileId)
        .where('closedAt', 'is', null)
        .where('holdFailedAt', 'is', null)
        .where('saving.paymentRef', '=', cardId),
    );
  if (dependent) throw new ApiError('card_in_use', dependent);
}

export const removeSavedCard: Handler<'remove_saved_card'> = async ({ shopId, cardId }, context) => {
  await requireNotDependedOn(context, cardId);
  const removals = (await readPayees(context))
    .filter((payee) => payee.shopId === shopId)
    .map((payee) => context.gateway.removeCard({ ...payee, cardId }));
  await orUnavailable(context, Promise.all(removals));
  return {};
};
