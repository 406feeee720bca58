import { SECOND } from '@butcher/server/platform/time/durations';
import { isParty, type Journal } from '../journal.ts';

/** A socket that is cut may lose what was on its way. */
const ON_ITS_WAY = 10 * SECOND;

/** A socket heard of each change to its person's orders that was made and acknowledged while it was open. */
export function* checkSockets({ stints, changes, deals }: Journal) {
  let owed = 0;
  for (const { person, from, closedAt, heard } of stints) {
    // Events come in the order of their commits, so one about a later deal shows that nothing was still on its way.
    const dealsHeard = heard.keys().map((topic) => deals.get(topic.split(' ')[1]!)?.begunAt ?? 0);
    const surelyUntil = Math.max(closedAt - ON_ITS_WAY, ...dealsHeard);
    for (const { type, deal, at, acknowledgedAt } of changes) {
      if (at <= from || acknowledgedAt >= surelyUntil || !isParty(deal, person)) continue;
      owed++;
      if ((heard.get(`${type} ${deal.orderId}`) ?? 0) < at)
        yield `order ${deal.orderId}: an open socket never heard ${type}`;
    }
  }
  if (owed === 0) yield 'no socket is known to have heard anything';
}
