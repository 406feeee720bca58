import { scaleText } from '@butcher/core/locales/butcher/scale';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Empty, Failure, shownData } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { useScale } from './scanned-weights';
import { TeachSheet } from './TeachSheet';

export function ScaleScreen(): ReactNode {
  const say = useText(scaleText);
  const { shopId } = useWorkplace();
  const reading = useScale(shopId);
  const forget = useWrite('set_scale_code');
  const [isTeaching, setTeaching] = useState(false);
  const scale = shownData(reading);
  if (!scale) return <PendingScreen title={say.title} reading={reading} />;

  const { layout } = scale;
  const remembered = scale.codes.filter(({ isRemembered }) => isRemembered);
  const stopTeaching = (): void => setTeaching(false);
  return (
    <Screen
      title={say.title}
      footer={
        <Button label={layout ? say.teachAgain : say.teach.title} writes onPress={() => setTeaching(true)} />
      }
    >
      {layout ? (
        <Card gap="xs">
          <Text variant="strong">{say.units[layout.unit]}</Text>
          <Text variant="detail">{say.codeDigits(layout.codeDigits)}</Text>
        </Card>
      ) : (
        <Empty glyph={ScanBarcode} title={say.untaught} text={say.untaughtHelp} />
      )}
      <Failure error={forget.error} />
      {remembered.length > 0 && (
        <Card gap="xs">
          <Heading>{say.remembered}</Heading>
          <Ruled>
            {remembered.map(({ code, productId, name }) => (
              <Row key={`${code} ${productId}`}>
                <Text variant="strong">{code}</Text>
                <Stack fill>
                  <Text>{name}</Text>
                </Stack>
                <Button
                  label={say.forget}
                  aria-label={say.forgetNamed(code, name)}
                  look="quiet"
                  writes
                  onPress={() => forget.mutate({ shopId, code, productId, isRemembered: false })}
                />
              </Row>
            ))}
          </Ruled>
        </Card>
      )}
      {isTeaching && <TeachSheet shopId={shopId} onTaught={stopTeaching} onClose={stopTeaching} />}
    </Screen>
  );
}
