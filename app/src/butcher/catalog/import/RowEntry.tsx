import { BOX_ROLES } from '@butcher/core/contract/price-lists';
import { boxCell, detailCell } from '@butcher/core/locales/butcher/price-list-export';
import { describeRowProblem } from '@butcher/core/locales/butcher/price-list-problems';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { nameKey } from '@butcher/core/rules/item-names';
import { offerOfProduct } from '@butcher/core/rules/offers';
import { outcomeOf } from '@butcher/core/rules/price-lists/outcomes';
import { VAT_QUESTIONS, type PreviewRow } from '@butcher/core/rules/price-lists/preview';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useFormats, useLanguage, useText } from '../../../device/language';
import { Button, IconButton } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { Draft } from './draft';
import { RowQuestions } from './RowQuestions';

/** Where the row stands in the file, and each detail that it gives or changes, with the old beside the new. */
function Particulars({ row, draft }: { row: PreviewRow; draft: Draft }): ReactNode {
  const say = useText(priceListText);
  const language = useLanguage();
  const format = useFormats();
  const { listed, answer, existing, box } = row;
  const { name, details, changed } = outcomeOf(row);
  const awaitsRate = row.questions.some((about) => VAT_QUESTIONS.includes(about));
  const changes = changed
    .filter((detail) => !awaitsRate || detail !== 'vatRate')
    .filter((detail) => existing ?? detail !== 'family')
    .map((detail) => {
      const cellOf = (product: typeof details): string => {
        const portion = detail === 'usualQuantity' && !product.pieceGrams && product.usualQuantity;
        return portion && row.pricingMode === 'weight'
          ? format.weight(portion)
          : detailCell(product, detail, language) || say.nothing;
      };
      return say.detail(
        say.roles[detail],
        existing ? say.instead(cellOf(details), cellOf(existing)) : cellOf(details),
      );
    });
  const boxChanges = BOX_ROLES.flatMap((role) => {
    const [cell, former] = [box, existing?.box].map((parts) => parts && boxCell(parts, role, language));
    return cell && cell !== former
      ? say.detail(say.roles[role], former ? say.instead(cell, former) : cell)
      : [];
  });
  const parts = [
    existing && changed.includes('family') ? undefined : details.family,
    draft.spansSheets && listed.sheet !== details.family && say.sheet(listed.sheet),
    say.row(listed.row),
    (answer.name ?? answer.price) && say.corrected,
    existing && existing.name !== name && say.was(existing.name),
    existing && nameKey(listed.name) !== nameKey(name) && say.editor.source(listed.name),
    ...(row.problem || answer.isLeftOut ? [] : [...changes, ...boxChanges]),
    ...listed.marks.map(
      ({ title, cell, isOffSale }) =>
        isOffSale === undefined && cell && (title ? say.detail(title, cell) : cell),
    ),
  ];
  return <Text variant="detail">{parts.filter(Boolean).join(' · ')}</Text>;
}

function Prices({ row: { pricingMode, priceCents, existing, box } }: { row: PreviewRow }): ReactNode {
  const say = useText(priceListText);
  const format = useFormats();
  const perGuest = box !== undefined && ({ pricingMode: 'guest' } as const);
  const price =
    pricingMode && priceCents ? format.unitPrice({ pricingMode, priceCents, ...perGuest }) : undefined;
  const former = existing && format.unitPrice({ ...offerOfProduct(existing), ...perGuest });
  return (
    <Row wrap gap="s" style={{ flexShrink: 1, rowGap: 0 }}>
      {price !== undefined && (
        <Text variant="strong" color={former && former !== price ? 'accent' : 'ink'}>
          {price}
        </Text>
      )}
      {former !== undefined && (
        <Text variant="detail">{former === price ? say.samePrice : say.was(former)}</Text>
      )}
    </Row>
  );
}

export function RowEntry({
  row,
  draft,
  onCorrect,
}: {
  row: PreviewRow;
  draft: Draft;
  onCorrect: () => void;
}): ReactNode {
  const say = useText(priceListText);
  const language = useLanguage();
  const { listed, answer, problem } = row;
  const name = row.name || say.row(listed.row);
  return (
    <Stack gap="xs" role="group" aria-label={name}>
      <Row gap="xs" top>
        <Stack gap="none" fill>
          <Row wrap spread gap="xs">
            <Text variant="strong" numberOfLines={3}>
              {name}
            </Text>
            <Prices row={row} />
          </Row>
          <Particulars row={row} draft={draft} />
        </Stack>
        {!answer.isLeftOut && <IconButton label={say.correct(name)} glyph={Pencil} onPress={onCorrect} />}
      </Row>
      {answer.isLeftOut ? (
        <Button
          label={say.takeBack}
          look="link"
          onPress={() => draft.answerRows([{ key: listed.key, isLeftOut: false }])}
        />
      ) : (
        <>
          {problem && (
            <Text variant="detail" color="bad">
              {describeRowProblem(problem, language)}
            </Text>
          )}
          {draft.list !== null && <RowQuestions row={row} draft={draft} />}
        </>
      )}
    </Stack>
  );
}
