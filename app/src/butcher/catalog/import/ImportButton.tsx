import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import { countItems } from '@butcher/core/rules/price-lists/box-rows';
import { byEffect, productsOf, toRemember } from '@butcher/core/rules/price-lists/outcomes';
import { rowsWithAssumedVat } from '@butcher/core/rules/price-lists/preview';
import type { ReactNode } from 'react';
import type { Write } from '../../../api/hooks';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { ConfirmButton } from '../../../ui/confirm';
import { Notice } from '../../../ui/Notice';
import { Failure } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import type { Draft } from './draft';

export function ImportButton({
  draft: { preview, answers, list, isReady },
  saving,
}: {
  draft: Draft;
  saving: Write<'import_products'>;
}): ReactNode {
  const say = useText(priceListText);
  const { shopId } = useWorkplace();
  const { rows, problems, leftOut } = preview;
  const groups = byEffect(rows);
  const items = countItems(rows);
  const effect = (['created', 'changed', 'unchanged'] as const)
    .flatMap((group) => (groups[group].length > 0 ? say.groups[group](countItems(groups[group])) : []))
    .concat(leftOut.length > 0 ? say.groups.leftOut(leftOut.length) : [])
    .join(', ');
  const unrated = rowsWithAssumedVat(preview).filter(({ details }) => !details.vatRate).length;
  const hidden = [...groups.created, ...groups.changed].filter(({ details }) => details.visible === false);
  const text = [
    `${effect}. ${say.untouched}`,
    problems.length > 0 && say.leftOut(problems.length),
    hidden.length > 0 && say.hidden(hidden.length),
    unrated > 0 && say.assumedVat.count(unrated),
  ]
    .filter(Boolean)
    .join('\n\n');
  const changesNothing = rows.length > 0 && groups.unchanged.length === rows.length && !saving.isPending;
  const note = isReady ? changesNothing && say.nothingChanges : say.answerFirst;
  const isTooLong = items.products > CATALOG_LIMITS.products || items.boxes > CATALOG_LIMITS.boxes;
  return (
    <>
      {note !== false && (
        <Text variant="detail" centered>
          {note}
        </Text>
      )}
      {isTooLong || saving.error?.code === 'limit_reached' ? (
        <Notice tone="bad" text={say.catalogFull} />
      ) : (
        <Failure error={saving.error} />
      )}
      {rows.length > 0 && (
        <ConfirmButton
          label={say.save(items)}
          question={{ title: say.confirmTitle, text, confirm: say.save(items) }}
          disabled={!isReady || isTooLong}
          busy={saving.isPending}
          onPress={() =>
            saving.mutate({
              shopId,
              products: productsOf(preview),
              answers: toRemember(answers, preview, list ?? undefined),
            })
          }
        />
      )}
    </>
  );
}
