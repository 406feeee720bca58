import type { PaymentGateway } from '@butcher/server/ports/payment-gateway';
import { cardPageText } from './card-page-text.ts';
import type { GatewayRecords } from './local-gateway.ts';
import { TEST_CARDS, type CardBehaviour } from './test-cards.ts';

type CardCalls = Pick<
  PaymentGateway,
  'saveCard' | 'lookupSaving' | 'listCards' | 'removeCard' | 'forgetCustomer'
>;

/** The card that a customer's page offers again, and those that they left for a later hold. */
export function createLocalCards({ one, all }: GatewayRecords, pageOrigin: string): CardCalls {
  const lookupSaving: CardCalls['lookupSaving'] = async ({ key, language }) => {
    const card = await one<{ id: string; status: string }>(
      'select id, status from lasting_cards where key = $1',
      [key],
    );
    if (!card) return null;
    const { id, status } = card;
    if (status === 'action_required') return { status, id, actionUrl: `${pageOrigin}/challenge/${id}` };
    return status === 'declined'
      ? { status, message: cardPageText[language].declined }
      : { status: 'saved', cardId: id };
  };

  const remove = async ({
    customerId,
    shopId,
    cardId,
  }: {
    customerId: string;
    shopId: string;
    cardId?: string;
  }): Promise<void> => {
    await one(
      `with offered as (
         delete from saved_cards where customer_id = $1 and shop_id = $2 and coalesce('card_' || last_four = $3, true)
       )
       update lasting_cards set status = 'removed'
       where customer_id = $1 and shop_id = $2 and status = 'saved' and coalesce(id = $3, true)`,
      [customerId, shopId, cardId],
    );
  };

  return {
    async saveCard(call) {
      const made = await one<{ behaviour: string }>(
        `insert into lasting_cards (key, method_token, customer_id, shop_id, behaviour, status)
         select $1, $2, $3, $4, behaviour,
           case behaviour when 'decline' then 'declined' when 'challenge' then 'action_required' else 'saved' end
         from sessions where method_token = $2 and customer_id = $3 and shop_id = $4 and kind = 'save'
         on conflict do nothing returning behaviour`,
        [call.key, call.method, call.customerId, call.shopId],
      );
      if (made?.behaviour === 'lose_reply') throw new Error('The test card lost the reply');
      return (
        (await lookupSaving(call)) ?? { status: 'declined', message: cardPageText[call.language].spentToken }
      );
    },
    lookupSaving,

    async listCards({ customerId, shopId }) {
      const cards = await all<{ id: string; behaviour: CardBehaviour }>(
        `select 'card_' || last_four as id, behaviour from saved_cards where customer_id = $1 and shop_id = $2
         union all select id, behaviour from lasting_cards where customer_id = $1 and shop_id = $2 and status = 'saved'`,
        [customerId, shopId],
      );
      return cards.map(({ id, behaviour }) => ({
        cardId: id,
        brand: 'Visa',
        lastFour: TEST_CARDS[behaviour].slice(-4),
        expiry: '12/34',
      }));
    },
    removeCard: remove,
    forgetCustomer: remove,
  };
}
