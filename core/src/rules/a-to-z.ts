const TITLE = /^(?:(?:m|mr|mrs|ms|mme|mlle|dr)\.?|monsieur|madame|mademoiselle|famille|et|and)$/i;
const PARTICLE = /^(?:de|du|des|le|la|da|di|do|dos|del|van|von|der|den|el|al|saint|st)$/i;
/** Neither an initial nor a number. */
const NAME = /^\p{L}.*\p{L}/u;

/** A place in the list where somebody may look for an order. */
export interface Filing<Order> {
  order: Order;
  /** The name, turned to begin with the word that it is filed under: "Martin, Odette". */
  heading: string;
  /** The heading that has the order in full, unless it is this one. */
  see: string | null;
}

const isInCapitals = (word: string): boolean => word === word.toUpperCase();

/** The likeliest surname first: one in capitals, or else the last. A remark in brackets is no part of the name. */
function headingsOf(name: string): [string, ...string[]] {
  const words = name.replace(/\.(?=\p{L}{2})/gu, '. ').split(/[\s,]+/);
  const remark = words.findIndex((word) => word.startsWith('('));
  const names = words
    .slice(0, remark < 0 ? undefined : remark)
    .map((word, at) => ({ word, at }))
    .filter(({ word, at }) => NAME.test(word) && !TITLE.test(word) && !PARTICLE.test(words[at - 1] ?? ''))
    .reverse();
  const [main = name, ...others] = [
    ...names.filter(({ word }) => isInCapitals(word)),
    ...names.filter(({ word }) => !isInCapitals(word)),
  ].map(({ at }) => (at === 0 ? name : `${words.slice(at).join(' ')}, ${words.slice(0, at).join(' ')}`));
  return [main, ...others];
}

/** Names are typed either way round, so an order is filed under each word that could be its surname. */
export function fromAToZ<Order extends { customerName: string | null }>(
  orders: readonly Order[],
): Filing<Order>[] {
  const letters = ({ heading }: Filing<Order>): string => heading.replace(/['’]/g, '').replace(',', '');
  return orders
    .flatMap((order) => {
      const [main, ...others] = headingsOf(order.customerName ?? '');
      return [
        { order, heading: main, see: null },
        ...others.map((heading) => ({ order, heading, see: main })),
      ];
    })
    .sort((a, b) => letters(a).localeCompare(letters(b), 'fr'));
}
