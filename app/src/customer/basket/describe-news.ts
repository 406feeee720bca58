import { listAllergens } from '@butcher/core/locales/common/catalog';
import { basketNewsText } from '@butcher/core/locales/customer/basket-news';
import { formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { aspectsOf, type Aspect, type Change, type Selection } from './selection';

/** One sentence for each thing about the line that changed. */
function describeChange({ before, after }: Change, language: Language): string[] {
  const say = basketNewsText[language];
  const format = formats[language];
  const { label, terms: now } = after;
  const { terms: then } = before;
  const listed = ({ allergens }: typeof now): string => listAllergens(allergens, language);

  const sentences: Record<Aspect, () => string | null> = {
    label: () => say.renamed(before.label, label),
    price: () =>
      say.change(
        label,
        then.pricingMode === now.pricingMode ? format.euros(then.priceCents) : format.unitPrice(then),
        format.unitPrice(now),
      ),
    // A piece weight that comes or goes changes the unit too, which has its own sentence.
    pieceGrams: () =>
      then.pieceGrams && now.pieceGrams
        ? say.pieceWeight(label, format.weight(then.pieceGrams), format.weight(now.pieceGrams))
        : null,
    quantity() {
      const limit = after.quantity > before.quantity ? say.minimum : say.maximum;
      return say.change(
        label,
        format.quantity(before.measure, before.quantity),
        `${format.quantity(after.measure, after.quantity)} (${before.measure === after.measure ? limit : say.soldBy[after.measure]})`,
      );
    },
    choices: () =>
      say.choiceGone(label, before.choices.filter((each) => !after.choices.includes(each)).join(', ')),
    allergens: () => say.change(say.allergensOf(label), listed(then), listed(now)),
    contents: () => say.contents(label, format.boxContents({ ...now, qty: after.quantity }).join(' · ')),
  };
  return aspectsOf({ before, after }).flatMap((aspect) => sentences[aspect]() ?? []);
}

export function describeNews({ lines, changes, withdrawn }: Selection, language: Language): string[] {
  const sentences = changes
    .filter(({ after }) => lines.some(({ id }) => id === after.id))
    .flatMap((change) => describeChange(change, language))
    // Two lines of one product share its news.
    .filter((sentence, index, all) => all.lastIndexOf(sentence) === index);
  if (withdrawn.length > 0)
    sentences.push(basketNewsText[language].withdrawn([...new Set(withdrawn)].join(', ')));
  return sentences;
}
