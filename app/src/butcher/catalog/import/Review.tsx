import type { Product } from '@butcher/core/contract/catalog';
import type { PriceTable } from '@butcher/core/contract/price-lists';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { previewOf, type Answers } from '@butcher/core/rules/price-lists/preview';
import { useMemo, useState, type ReactNode } from 'react';
import { useWrite } from '../../../api/hooks';
import { useText } from '../../../device/language';
import { Choices } from '../../../ui/Choices';
import { UnsavedGuard } from '../../../ui/confirm';
import { Row, Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { showToast } from '../../../ui/toasts';
import { useReturnToCatalog } from '../use-return-to-catalog';
import { CorrectColumns, PriceSource } from './Columns';
import type { Draft } from './draft';
import { ImportButton } from './ImportButton';
import { PreviewList } from './PreviewList';
import { Questions } from './Questions';

export interface OpenedFile {
  name: string;
  tables: [PriceTable, ...PriceTable[]];
}

interface ReviewProps {
  file: OpenedFile;
  products: Product[];
  /** The button that opens another file, and why the last try failed. */
  otherFile: ReactNode;
  trouble: ReactNode;
}

/** A workbook is imported one sheet at a time, so the screen stays until each is done or the person leaves. */
export function Review({ file: { name, tables }, products, otherFile, trouble }: ReviewProps): ReactNode {
  const say = useText(priceListText);
  const [table, setTable] = useState(tables[0]);
  const [answersBySheet, setAnswers] = useState(new Map<PriceTable, Answers>());
  const [imported, setImported] = useState<PriceTable[]>([]);
  const answers = answersBySheet.get(table);
  const preview = useMemo(() => previewOf(table, answers, products), [table, answers, products]);
  const draft: Draft = {
    table,
    preview,
    answers: answers ?? {},
    answer: (more) => setAnswers(new Map(answersBySheet).set(table, { ...answers, ...more })),
  };
  const saving = useWrite('import_products', {
    onSuccess({ created, updated }) {
      showToast(say.imported(created + updated));
      setImported([...imported, table]);
    },
  });
  useReturnToCatalog(tables.every((each) => imported.includes(each)));

  const header = (
    <Stack>
      <Stack gap="none">
        <Text variant="strong">{name}</Text>
        <PriceSource {...draft} />
        <Row wrap gap="none" style={{ columnGap: space.l }}>
          <CorrectColumns {...draft} />
          {otherFile}
        </Row>
      </Stack>
      {trouble}
      {tables.length > 1 && (
        <Choices
          label={say.sheet}
          options={tables.map((each, value) => ({
            value,
            label: each.sheet,
            detail: imported.includes(each) ? say.sheetImported : undefined,
            disabled: saving.isPending,
          }))}
          value={tables.indexOf(table)}
          onChange={(index) => setTable(tables[index] ?? table)}
        />
      )}
      <Questions {...draft} />
    </Stack>
  );

  return (
    <Screen title={say.title} scrolls={false} footer={<ImportButton preview={preview} saving={saving} />}>
      <PreviewList draft={draft} header={header} />
      <UnsavedGuard when={answers !== undefined && !imported.includes(table)} />
    </Screen>
  );
}
