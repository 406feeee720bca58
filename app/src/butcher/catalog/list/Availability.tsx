import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../api/connection';
import { useWrite } from '../../../api/hooks';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Chip } from '../../../ui/Choices';
import { Failure } from '../../../ui/states';
import { Toggle } from '../../../ui/Toggle';
import { isBox, showChanged } from '../entries';

/** The one tap of a row: available or sold out for an item on sale, and back on sale for a hidden one. */
export function Availability({ entry, today }: { entry: CatalogEntry; today: string }): ReactNode {
  const say = useText(catalogListText);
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
          label={say.available}
          value={sellingOut.isPending ? !sellingOut.variables.soldOut : entry.soldOutOn !== today}
          disabled={!isOnline || sellingOut.isPending}
          onChange={(isAvailable) => sellingOut.mutate({ ...item, soldOut: !isAvailable })}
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
