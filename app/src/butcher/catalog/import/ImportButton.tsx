import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { productsOf, type Preview } from '@butcher/core/rules/price-lists/preview';
import type { ReactNode } from 'react';
import type { Write } from '../../../api/hooks';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { ConfirmButton } from '../../../ui/confirm';
import { Notice } from '../../../ui/Notice';
import { Failure } from '../../../ui/states';
import { Text } from '../../../ui/Text';

export function ImportButton({
  preview,
  saving,
}: {
  preview: Preview;
  saving: Write<'import_products'>;
}): ReactNode {
  const say = useText(priceListText);
  const { shopId } = useWorkplace();
  const { rows, problems, questions } = preview;
  const updated = rows.filter((row) => row.existing).length;
  const effect = say.effect(rows.length - updated, updated);
  const text = problems.length > 0 ? `${say.leftOut(problems.length)}\n\n${effect}` : effect;
  return (
    <>
      {questions.length > 0 && (
        <Text variant="detail" centered>
          {say.answerFirst}
        </Text>
      )}
      {saving.error?.code === 'limit_reached' ? (
        <Notice tone="bad" text={say.catalogFull} />
      ) : (
        <Failure error={saving.error} />
      )}
      {rows.length > 0 && (
        <ConfirmButton
          label={say.save(rows.length)}
          question={{ title: say.confirmTitle, text, confirm: say.save(rows.length) }}
          disabled={questions.length > 0}
          busy={saving.isPending}
          onPress={() => saving.mutate({ shopId, products: productsOf(preview) })}
        />
      )}
    </>
  );
}
