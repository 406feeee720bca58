import { describeSizesLeft, describeTotal } from '@butcher/core/locales/butcher/portions';
import { basicText } from '@butcher/core/locales/common/basics';
import type { Cut } from '@butcher/core/rules/cutting';
import { memo, useState, type ReactNode } from 'react';
import { useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Card, Row, Rule, Stack, useIsTablet } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PortionRow } from './PortionRow';
import type { UnsentTick } from './unsent-ticks';

const PORTIONS_AT_ONCE = 60;

/** A day may have a thousand portions, and a change concerns one order's. */
const SteadyPortionRow = memo(
  PortionRow,
  (before, after) =>
    before.portion.order === after.portion.order &&
    before.portion.amount.grams === after.portion.amount.grams &&
    before.unsent === after.unsent,
);

export function CutCard({ cut, unsentTicks }: { cut: Cut; unsentTicks: UnsentTick[] }): ReactNode {
  const language = useLanguage();
  const { showMore } = useText(basicText);
  const isTablet = useIsTablet();
  const [shown, setShown] = useState(PORTIONS_AT_ONCE);
  const sizesLeft = describeSizesLeft(cut, language);
  return (
    <Card gap="none" role="group" aria-label={cut.label} style={{ marginTop: space.s, paddingVertical: 0 }}>
      <Stack gap="none" style={{ paddingVertical: space.m }}>
        <Row spread wrap gap="none" style={{ columnGap: space.m }}>
          <Text variant="figure">{cut.label}</Text>
          <Text variant="figure">{describeTotal(cut, language)}</Text>
        </Row>
        {sizesLeft !== undefined && <Text variant="detail">{sizesLeft}</Text>}
      </Stack>
      <Row wrap spread top gap="none">
        {cut.portions.slice(0, shown).map((portion) => (
          <Stack
            key={`${portion.order.id} ${portion.line.id} ${portion.part}`}
            gap="none"
            style={{ width: isTablet ? '48%' : '100%' }}
          >
            <Rule />
            <SteadyPortionRow
              portion={portion}
              unsent={unsentTicks
                .filter(({ tick }) => tick.lineId === portion.line.id && tick.part === portion.part)
                .at(-1)}
            />
          </Stack>
        ))}
      </Row>
      {shown < cut.portions.length && (
        <Button
          label={`${showMore} (${cut.portions.length - shown})`}
          look="quiet"
          onPress={() => setShown(shown + PORTIONS_AT_ONCE)}
        />
      )}
    </Card>
  );
}
