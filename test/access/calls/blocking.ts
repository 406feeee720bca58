import { placeOrder } from '../../support/ordering.ts';
import { signUp } from '../../support/people.ts';
import { TEAM, type Scene } from '../cast.ts';
import type { Rows } from './row.ts';

/** Somebody else's, so that the scene's own customer can go on ordering. */
const nuisanceOrder = async ({ world, shop }: Scene) => ({
  orderId: (await placeOrder(await signUp(world), shop)).id,
});

async function block(scene: Scene) {
  const order = await nuisanceOrder(scene);
  return { ...order, shopId: scene.shop.id, ...(await scene.owner.call('block_customer', order)) };
}

export const blockingCalls: Rows = {
  block_customer: { allowed: TEAM, input: nuisanceOrder },
  unblock_customer: {
    allowed: TEAM,
    input: (scene) => block(scene).then(({ shopId, blockId }) => ({ shopId, blockId })),
  },
  get_customer_block: { allowed: TEAM, input: (scene) => block(scene).then(({ orderId }) => ({ orderId })) },
  list_blocked_customers: {
    allowed: TEAM,
    input: (scene) => block(scene).then(({ shopId }) => ({ shopId })),
  },
};
