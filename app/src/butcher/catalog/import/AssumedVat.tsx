import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { groupsOf } from '@butcher/core/rules/groups';
import { rowsWithAssumedVat, type PreviewRow } from '@butcher/core/rules/price-lists/preview';
import { VAT_RATES, type VatRate } from '@butcher/core/rules/vat';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Choices } from '../../../ui/Choices';
import { Card } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Heading, Text } from '../../../ui/Text';
import type { Draft } from './draft';

const rateOf = ({ details }: PreviewRow): VatRate => details.vatRate ?? VAT_RATES[0];

/** Says which rate the new products get where the file gives none, and changes it for a family at once. */
export function AssumedVat({ preview, answerRows }: Draft): ReactNode {
  const { assumedVat: say, detail, noFamily } = useText(priceListText);
  const format = useFormats();
  const [isOpen, setOpen] = useState(false);
  const families = [...groupsOf(rowsWithAssumedVat(preview), ({ family }) => family ?? noFamily)];
  if (families.length === 0) return null;

  const options = VAT_RATES.map((value) => ({ value, label: format.vatRate(value) }));
  const familiesAt = (rate: VatRate): string[] =>
    families.flatMap(([family, rows]) => {
      const { length } = rows.filter((row) => rateOf(row) === rate);
      if (length === 0) return [];
      return length === rows.length ? family : say.partOf(family, length, rows.length);
    });
  const choose = (rows: PreviewRow[], vatRate: VatRate): void =>
    answerRows(
      rows.map(({ listed, answer }) => ({ key: listed.key, details: { ...answer.details, vatRate } })),
    );
  return (
    <Card>
      <Heading variant="strong">{say.title}</Heading>
      <Text variant="detail">{say.hint}</Text>
      {options.map(({ value, label }) => {
        const named = familiesAt(value).join(', ');
        return named !== '' && <Text key={value}>{detail(label, named)}</Text>;
      })}
      <Button label={say.change} look="link" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={say.title} onClose={() => setOpen(false)}>
          {families.map(([family, rows]) => (
            <Choices
              key={family}
              label={family}
              options={options}
              value={options.find(({ value }) => rows.every((row) => rateOf(row) === value))?.value}
              onChange={(chosen) => choose(rows, chosen)}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
