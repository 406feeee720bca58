import { Family } from '@butcher/core/contract/catalog-fields';
import type { KnownList } from '@butcher/core/contract/price-lists';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useText } from '../../../device/language';
import { Choices } from '../../../ui/Choices';
import { Field } from '../../../ui/Field';
import type { Draft } from './draft';

const TypedFamily = v.fallback(Family, null);

function ListFamily({ list, onChange }: { list: KnownList; onChange: Draft['chooseList'] }): ReactNode {
  const { lists: say } = useText(priceListText);
  const [typed, setTyped] = useState(list.family ?? '');
  return (
    <Field
      label={say.family}
      hint={say.familyHint}
      maxLength={CATALOG_LIMITS.familyLength}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        onChange({ ...list, family: v.parse(TypedFamily, text) });
      }}
    />
  );
}

/** For a file whose rows lack a family: which of the earlier lists it is, and the family to give them. */
export function ListChoice({ newList, list, chooseList, answers: { lists } }: Draft): ReactNode {
  const { lists: say } = useText(priceListText);
  const { fileName } = newList;
  return (
    <>
      {lists.length > 0 && (
        <Choices
          label={say.which}
          options={[
            ...lists.map((known) => ({
              value: known.key,
              label: say.same(known.fileName),
              detail: known.family ?? undefined,
            })),
            { value: newList.key, label: say.other },
          ]}
          value={list?.key}
          onChange={(key) =>
            chooseList({ ...([list, ...lists].find((each) => each?.key === key) ?? newList), fileName })
          }
        />
      )}
      {list && <ListFamily key={list.key} list={list} onChange={chooseList} />}
    </>
  );
}
