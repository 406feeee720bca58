import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { Consent } from '@butcher/core/contract/orders';
import { agreedLinesAfter, consentNeeded } from '@butcher/core/rules/consent';
import { act } from '../orders/act.ts';
import { actOnAmountDue } from '../orders/actions/supplements.ts';
import { reopenWeighing } from '../orders/actions/weighing.ts';
import { applyAmendment } from '../orders/model/agreement.ts';
import {
  decideAmendment,
  proposeAmendment,
  selectAmendment,
  type Amendment,
} from '../orders/model/amendments.ts';
import type { OrderChange } from '../orders/model/order-change.ts';
import { CALLER_NAME } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query, updateRow } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { priceStaffLines } from './staff-lines.ts';

/** The timeline names whoever heard a spoken consent. */
async function apply(change: OrderChange, amendment: Amendment, consent: Consent | undefined): Promise<void> {
  const isSpoken = consent === 'telephone' || consent === 'counter';
  const [hearer] = isSpoken ? await change.lock.tx.run(query.selectNoFrom(CALLER_NAME.as('name'))) : [];
  applyAmendment(change, amendment, consent ? 'customer' : 'rules', consent, hearer?.name);
  change.notify(consent === 'app' ? 'change_accepted' : 'lines_changed');
}

export const changeLines: Handler<'change_lines'> = (input, context) =>
  actOnAmountDue(context, { ...input, side: 'shop', action: 'change_lines' }, async (change) => {
    const { lock, scope, order } = change;
    const lines = await priceStaffLines(change, input.lines);
    const amendment = proposeAmendment(lock, scope, { slotStart: order.slotStart, lines });
    if (amendment.lineChanges.length === 0) throw invalidField('lines', 'invalid');
    const before = { ...order, lines: change.lines };
    const after = lines.map((line, index) => ({ ...input.lines[index], ...line }));
    const needed = consentNeeded(before, after);

    // Weeks ahead, a change neither starts the preparation nor asks the card.
    if (order.paymentMethod !== 'hold_later') reopenWeighing(change);
    change.revise();
    if (input.consent) return apply(change, amendment, input.consent);
    if (needed !== 'answer') {
      change.update({ agreedLines: agreedLinesAfter(before, after) });
      return apply(change, amendment, needed === 'beforehand' ? needed : undefined);
    }
    change.update({ proposedAmendmentId: amendment.id });
    change.record('change_proposed', { amendmentId: amendment.id });
    change.notify('change_proposed');
  });

export const answerChange: Handler<'answer_change'> = ({ amendmentId: id, accepts, ...input }, context) =>
  act(context, { ...input, action: 'answer_change' }, async (change) => {
    const { lock, order } = change;
    const isCustomer = input.side === 'customer';
    const consent = isCustomer ? 'app' : input.consent;
    if (order.proposedAmendmentId !== id) throw new ApiError('order_changed');
    if (accepts && !consent) throw invalidField('consent', 'required');

    const amendment = firstOrRefuse(await lock.tx.run(selectAmendment({ orderId: order.id, id })));
    change.revise({ proposedAmendmentId: null, ...(isCustomer && { unseenSince: lock.now }) });
    if (isCustomer && input.isOfAge)
      void lock.tx.run(updateRow('orderAmendments', { orderId: order.id, id }, { isOfAge: true }));
    if (accepts) return apply(change, amendment, consent);
    decideAmendment(lock, amendment, 'declined', input.side);
    change.record(isCustomer ? 'change_declined' : 'change_withdrawn');
    if (isCustomer) change.notify('change_declined');
  });
