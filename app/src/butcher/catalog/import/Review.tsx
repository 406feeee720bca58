import type { Answers } from '@butcher/core/contract/price-lists';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { countItems } from '@butcher/core/rules/price-lists/box-rows';
import { byEffect } from '@butcher/core/rules/price-lists/outcomes';
import type { Catalog } from '@butcher/core/rules/price-lists/preview';
import { useEffect, type ReactNode } from 'react';
import { useWrite } from '../../../api/hooks';
import { isOnlyReplyLost } from '../../../api/lost-reply';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { UnsavedGuard } from '../../../ui/confirm';
import { Row, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { showToast } from '../../../ui/toasts';
import { useReturnToCatalog } from '../use-return-to-catalog';
import { AlcoholSheet } from './AlcoholChoices';
import { ColumnSummary, CorrectColumns } from './Columns';
import { useDraft, type OpenedFile } from './draft';
import { ImportButton } from './ImportButton';
import { PreviewList } from './PreviewList';
import { Questions } from './Questions';

interface ReviewProps {
  file: OpenedFile;
  catalog: Catalog;
  remembered: Answers;
  /** The button that opens another file, and why the last try failed. */
  otherFile: ReactNode;
  trouble: ReactNode;
}

export function Review({ file, catalog, remembered, otherFile, trouble }: ReviewProps): ReactNode {
  const say = useText(priceListText);
  const draft = useDraft(file, catalog, remembered);
  const saving = useWrite('import_products');
  const sent = saving.variables?.products;
  const { rows } = draft.preview;
  const isInCatalog = (): boolean =>
    rows.length === sent?.length && byEffect(rows).unchanged.length === sent.length;
  const isSaved = saving.isSuccess || isOnlyReplyLost(saving, isInCatalog);
  useEffect(() => {
    if (isSaved && sent) showToast(say.imported(countItems(sent)));
  }, [isSaved, sent, say]);
  useReturnToCatalog(isSaved);

  const header = (
    <Stack>
      <Stack gap="none">
        <Text variant="strong">{file.name}</Text>
        <ColumnSummary {...draft} />
        <Row wrap gap="none" style={{ columnGap: space.l }}>
          <CorrectColumns {...draft} />
          {otherFile}
        </Row>
      </Stack>
      {trouble}
      {draft.forgetAll && (
        <Notice text={say.remembered}>
          <Button label={say.forget} look="link" onPress={draft.forgetAll} />
        </Notice>
      )}
      <Questions {...draft} />
    </Stack>
  );

  return (
    <Screen title={say.title} scrolls={false} footer={<ImportButton draft={draft} saving={saving} />}>
      <PreviewList draft={draft} header={header} />
      {draft.alcohol.isPicking && <AlcoholSheet {...draft.alcohol} />}
      <UnsavedGuard when={draft.isAnswered && !isSaved} />
    </Screen>
  );
}
