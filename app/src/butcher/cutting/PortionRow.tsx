import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { describePortion } from '@butcher/core/locales/butcher/portions';
import { describeError } from '@butcher/core/locales/errors';
import { tickOf, type Portion } from '@butcher/core/rules/cutting';
import { randomUUID } from 'expo-crypto';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useEffect, useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connection';
import { useLanguage, useText } from '../../device/language';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Badge, Notice } from '../../ui/Notice';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toasts';
import { useRefusalOf } from './refused-ticks';
import { enqueue, type UnsentTick } from './unsent-ticks';

/** On a good line a tick has left by then, and the rows do not jump under the next tap. */
const PROMPT_DELIVERY_MS = 1000;

function UnsentMark(): ReactNode {
  const { unsent } = useText(cuttingText);
  const [isLate, setLate] = useState(!useIsOnline());
  useEffect(() => {
    const waiting = setTimeout(() => setLate(true), PROMPT_DELIVERY_MS);
    return () => clearTimeout(waiting);
  }, []);
  return isLate && <Badge tone="warn" text={unsent} />;
}

interface PortionRowProps {
  portion: Portion;
  /** Its latest tap, while the server lacks it. */
  unsent: UnsentTick | undefined;
}

export function PortionRow({ portion, unsent }: PortionRowProps): ReactNode {
  const language = useLanguage();
  const { size, forWhom, instructions, remarks, warnings } = describePortion(portion, language);
  const isCut = portion.status === 'cut';
  const refusal = useRefusalOf({ orderId: portion.order.id, lineId: portion.line.id, part: portion.part });

  async function toggle(): Promise<void> {
    const id = randomUUID();
    // Taking back an unsent tick must leave that of a colleague, whom this device cannot see.
    const tickId = isCut ? unsent?.tick.tickId : id;
    await enqueue({ id, tick: { ...tickOf(portion), tickId } });
  }

  return (
    <>
      <Tappable
        role="checkbox"
        aria-checked={isCut}
        style={{ paddingVertical: space.s }}
        onPress={() => void toggle().catch(() => showToast(cuttingText[language].notKept))}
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
            {unsent && <UnsentMark />}
          </Stack>
        </Row>
      </Tappable>
      {refusal && !unsent && (
        <Stack style={{ paddingBottom: space.s }}>
          <Notice tone="bad" text={describeError(refusal, language)} />
        </Stack>
      )}
    </>
  );
}
