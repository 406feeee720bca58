import { describePortion, describeSizesLeft, describeTotal } from '@butcher/core/locales/butcher/portions';
import { basicText } from '@butcher/core/locales/common/basics';
import type { Cut, Portion } from '@butcher/core/rules/cutting';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { memo, useState, type ReactNode } from 'react';
import { queryClient } from '../../api/cache';
import { useWrite } from '../../api/hooks';
import { isOnlyReplyLost } from '../../api/lost-reply';
import { useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card, Row, Rule, Stack, useIsTablet } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Failure } from '../../ui/states';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

const PORTIONS_AT_ONCE = 60;

function PortionRow({ portion }: { portion: Portion }): ReactNode {
  const language = useLanguage();
  const { order, line, part, status } = portion;
  const { size, forWhom, instructions, remarks, warnings } = describePortion(portion, language);
  const tick = useWrite('tick_portion', {
    scope: { id: `tick ${line.id} ${part}` },
    // The write lasts until the list shows it, or the box would flicker.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['get_cutting_list'] }),
  });
  const isCut = tick.isPending ? tick.variables.isCut : status === 'cut';
  const hasFailed = tick.isError && !isOnlyReplyLost(tick, (sent) => sent.isCut === isCut);

  return (
    <>
      <Tappable
        role="checkbox"
        aria-checked={isCut}
        style={{ paddingVertical: space.s }}
        onPress={() =>
          tick.mutate({ orderId: order.id, version: order.version, lineId: line.id, part, isCut: !isCut })
        }
      >
        <Row>
          <Icon glyph={isCut ? SquareCheckBig : Square} color={isCut ? 'good' : 'muted'} size={28} />
          <Stack gap="none" fill>
            <Row spread wrap gap="none" style={{ columnGap: space.m }}>
              <Text variant="strong" color={isCut ? 'muted' : 'ink'} struck={isCut}>
                {size}
              </Text>
              <Text variant="detail">{forWhom}</Text>
            </Row>
            {instructions.length > 0 && (
              <Text variant="label" color={isCut ? 'muted' : 'accent'}>
                {instructions.join('\n')}
              </Text>
            )}
            {remarks.length > 0 && <Text variant="detail">{remarks.join('\n')}</Text>}
            {warnings.length > 0 && <Badge tone="warn" text={warnings.join('\n')} />}
          </Stack>
        </Row>
      </Tappable>
      {hasFailed && (
        <Stack style={{ paddingBottom: space.s }}>
          <Failure error={tick.error} />
        </Stack>
      )}
    </>
  );
}

/** A day may have a thousand portions, and a change concerns one order's. */
const SteadyPortionRow = memo(
  PortionRow,
  ({ portion: before }, { portion: after }) =>
    before.order === after.order && before.amount.grams === after.amount.grams,
);

export function CutCard({ cut }: { cut: Cut }): ReactNode {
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
            <SteadyPortionRow portion={portion} />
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
