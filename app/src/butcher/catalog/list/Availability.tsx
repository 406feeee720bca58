import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { catalogText } from '@butcher/core/locales/common/catalog';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../api/connection';
import { useWrite } from '../../../api/hooks';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Chip } from '../../../ui/Choices';
import { Failure } from '../../../ui/states';
import { Toggle } from '../../../ui/Toggle';
import { isBox, showChanged } from '../entries';

/** The one tap of a row: sold out or not for an item on sale, and back on sale for a hidden one. */
export function Availability({ entry, today }: { entry: CatalogEntry; today: string }): ReactNode {
  const say = useText(catalogListText);
  const { soldOut: soldOutLabel } = useText(catalogText);
  const isOnline = useIsOnline();
  const item = {
    shopId: useWorkplace().shopId,
    id: entry.id,
    kind: isBox(entry) ? 'box' : 'product',
  } as const;
  const onSuccess = (changed: CatalogEntry): void => showChanged(item.shopId, [changed]);
  const sellingOut = useWrite('set_item_sold_out', { onSuccess });
  const showing = useWrite('set_item_visible', { onSuccess });
  return (
    <>
      {entry.visible ? (
        <Toggle
          label={soldOutLabel}
          value={sellingOut.isPending ? sellingOut.variables.soldOut : entry.soldOutOn === today}
          disabled={!isOnline || sellingOut.isPending}
          onChange={(soldOut) => sellingOut.mutate({ ...item, soldOut })}
        />
      ) : (
        <Chip
          label={say.show}
          disabled={!isOnline || showing.isPending}
          onPress={() => showing.mutate({ ...item, visible: true })}
        />
      )}
      <Failure error={entry.visible ? sellingOut.error : showing.error} />
    </>
  );
}
