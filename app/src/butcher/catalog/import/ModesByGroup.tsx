import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { groupsOf } from '@butcher/core/rules/groups';
import { mayFollowGroup, type PreviewRow } from '@butcher/core/rules/price-lists/preview';
import { possibleModes } from '@butcher/core/rules/price-lists/row-terms';
import { MODES } from '@butcher/core/rules/price-lists/units';
import { useState, type ReactNode } from 'react';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Choices } from '../../../ui/Choices';
import { Stack } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import type { Draft } from './draft';

type Group = [label: string, rows: PreviewRow[]];

/** "Kilo or piece" for the rows that share a cell, such as a till's code, or else a family. */
export function ModesByGroup({ preview, answerRows }: Draft): ReactNode {
  const say = useText(priceListText);
  // As they were on opening, so that a group stays in sight once it is answered.
  const [shown, setShown] = useState<Group[]>();
  const close = (): void => setShown(undefined);
  const waiting = groupsOf(preview.rows.filter(mayFollowGroup), ({ terms, family }) =>
    terms?.doubt ? say.doubt(terms.doubt) : (family ?? say.noFamily),
  );
  const groups = [...waiting].filter(([, rows]) => rows.length > 1);
  const modes = new Map(preview.rows.map(({ listed, pricingMode }) => [listed.key, pricingMode]));
  return (
    <>
      {groups.length > 0 && <Button label={say.byGroup} look="link" onPress={() => setShown(groups)} />}
      {shown && (
        <Sheet
          title={say.questions.pricing_mode}
          onClose={close}
          footer={<Button label={say.done} onPress={close} />}
        >
          {shown.map(([label, rows]) => (
            <Stack key={label} gap="xs">
              <Text variant="strong">{label}</Text>
              <Text variant="detail" numberOfLines={2}>
                {say.detail(say.products(rows.length), rows.map(({ name }) => name).join(', '))}
              </Text>
              <Choices
                label={label}
                hideLabel
                options={possibleModes(rows[0]?.terms).map((value) => ({ value, label: say.modes[value] }))}
                value={MODES.find((mode) => rows.every(({ listed }) => modes.get(listed.key) === mode))}
                onChange={(pricingMode) =>
                  answerRows(rows.map(({ listed }) => ({ key: listed.key, pricingMode, price: undefined })))
                }
              />
            </Stack>
          ))}
        </Sheet>
      )}
    </>
  );
}
