import { basicText } from '@butcher/core/locales/common/basics';
import { scannerText } from '@butcher/core/locales/customer/scanner';
import { slugInLink } from '@butcher/core/rules/scanned-link';
import { StackActions, useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useServiceInfo } from '../../api/service-info';
import { tick } from '../../device/haptics';
import { useText } from '../../device/language';
import { SERVER_URL } from '../../device/server-url';
import { goHome } from '../../navigation/navigator';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { QrCamera, type CameraRefusal } from '../../ui/QrCamera';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';

function NoCamera({ openSettings, onRetry }: CameraRefusal & { onRetry: () => void }): ReactNode {
  const say = useText(scannerText);
  const basics = useText(basicText);
  return (
    <Screen title={say.title} footer={<Button label={basics.seeShops} onPress={() => goHome('Customer')} />}>
      <Empty glyph={CameraOff} title={say.noCamera} text={say.noCameraHelp}>
        {openSettings && <Button label={basics.openSettings} look="outline" onPress={openSettings} />}
        <Button label={basics.retry} look="outline" onPress={onRetry} />
      </Empty>
    </Screen>
  );
}

export function ScannerScreen(): ReactNode {
  const say = useText(scannerText);
  const navigation = useNavigation();
  const service = useServiceInfo();
  const [scanned, setScanned] = useState<string>();
  const [refusal, setRefusal] = useState<CameraRefusal>();

  const qrSlug = slugInLink(scanned ?? '', service.data?.publicUrl ?? SERVER_URL);
  useEffect(() => {
    if (!qrSlug) return;
    tick();
    // In the scanner's place, or going back would scan the same code again.
    navigation.dispatch(StackActions.replace('Shop', { qrSlug }));
  }, [navigation, qrSlug]);

  if (refusal) return <NoCamera {...refusal} onRetry={() => setRefusal(undefined)} />;
  const isForeign = scanned !== undefined && !qrSlug && !service.isPending;
  return (
    <Screen title={say.title}>
      {isForeign ? <Notice tone="bad" text={say.notOurs} /> : <Text>{say.aim}</Text>}
      <QrCamera onScan={setScanned} onRefusal={setRefusal} />
    </Screen>
  );
}
