import { describeRowProblem } from '@butcher/core/locales/butcher/price-list-problems';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { nameKey } from '@butcher/core/rules/item-names';
import { offerOfProduct } from '@butcher/core/rules/offers';
import { moveKey, type PreviewRow, type RowQuestion } from '@butcher/core/rules/price-lists/preview';
import { possibleModes } from '@butcher/core/rules/price-lists/row-terms';
import type { ReactNode } from 'react';
import { useFormats, useLanguage, useText } from '../../../device/language';
import { Choices } from '../../../ui/Choices';
import { Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import type { Draft } from './draft';

const NEW = 'new';

interface RowProps {
  row: PreviewRow;
  draft: Draft;
}

function WhichProduct({ row, draft }: RowProps): ReactNode {
  const say = useText(priceListText);
  const format = useFormats();
  const { productId } = row.answer;
  const options = (row.existing ? [row.existing] : row.namesakes).map((product) => ({
    value: product.id,
    label:
      nameKey(product.name) === nameKey(row.answer.name ?? row.listed.name)
        ? say.sameAs(product.family)
        : say.renamedTo(product.name),
    detail: format.unitPrice(offerOfProduct(product)),
  }));
  return (
    <Choices
      label={say.questions.same_product}
      options={[...options, { value: NEW, label: say.otherProduct }]}
      value={productId === null ? NEW : productId}
      onChange={(id) => draft.answerInList(row, { productId: id === NEW ? null : id })}
    />
  );
}

function KiloOrPiece({ row, draft }: RowProps): ReactNode {
  const say = useText(priceListText);
  const format = useFormats();
  const { terms, centsByMode, name, problem } = row;
  return (
    <>
      {terms?.doubt !== undefined && terms.doubt !== name && !problem && (
        <Text variant="detail" numberOfLines={3}>
          {say.doubt(terms.doubt)}
        </Text>
      )}
      <Choices
        label={say.questions.pricing_mode}
        hideLabel
        options={possibleModes(terms).map((value) => ({
          value,
          label: say.modes[value],
          detail: centsByMode && format.euros(centsByMode[value]),
        }))}
        value={row.pricingMode ?? undefined}
        onChange={(pricingMode) => draft.answerInList(row, { pricingMode, price: undefined })}
      />
    </>
  );
}

/** What one row leaves in doubt. A question that was answered here stays, so that its answer can be changed. */
export function RowQuestions({ row, draft }: RowProps): ReactNode {
  const say = useText(priceListText);
  const language = useLanguage();
  const { answer, listed, problem } = row;
  const isPinned = draft.pinned.includes(listed.key);
  const shows = (question: RowQuestion, isAnswered: boolean): boolean =>
    !problem && (row.questions.includes(question) || (isPinned && isAnswered));
  const acceptsMove = answer.acceptedMove === moveKey(row);
  return (
    <>
      {shows('same_product', answer.productId !== undefined) && <WhichProduct row={row} draft={draft} />}
      {(shows('pricing_mode', answer.pricingMode !== undefined && !answer.price) ||
        problem?.problem === 'other_quantity') && <KiloOrPiece row={row} draft={draft} />}
      {shows('price_move', acceptsMove) && (
        <Toggle
          label={say.acceptMove}
          value={acceptsMove}
          onChange={(accepts) =>
            draft.answerInList(row, { acceptedMove: accepts ? moveKey(row) : undefined })
          }
        />
      )}
      {row.unread.map((cell) => (
        <Text key={cell.column} variant="detail">
          {describeRowProblem(cell, language)}
        </Text>
      ))}
      {shows('unread_cell', answer.skipsUnreadCells !== undefined) && (
        <Toggle
          label={say.skipUnread}
          value={answer.skipsUnreadCells ?? false}
          onChange={(skipsUnreadCells) => draft.answerInList(row, { skipsUnreadCells })}
        />
      )}
    </>
  );
}
