import { scanningText } from '@butcher/core/locales/butcher/scanning';
import { basicText } from '@butcher/core/locales/common/basics';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { tick } from '../../device/haptics';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { QrCamera, type CameraRefusal } from '../../ui/QrCamera';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface CameraSheetProps {
  title: string;
  /** What to point the camera at. */
  hint: string;
  onScan: (text: string) => void;
  onClose: () => void;
}

/** Reads one barcode or QR code and closes, so that a label left in sight is never counted twice. */
export function CameraSheet({ title, hint, onScan, onClose }: CameraSheetProps): ReactNode {
  const say = useText(scanningText);
  const { retry, openSettings } = useText(basicText);
  const [refusal, setRefusal] = useState<CameraRefusal>();
  const [scanned, setScanned] = useState<string>();
  const isDelivered = useRef(false);
  useEffect(() => {
    if (scanned === undefined || isDelivered.current) return;
    isDelivered.current = true;
    tick();
    onClose();
    onScan(scanned);
  }, [scanned, onClose, onScan]);

  return (
    <Sheet title={title} onClose={onClose}>
      {refusal ? (
        <Notice tone="bad" text={say.noCamera}>
          {refusal.openSettings && <Button label={openSettings} onPress={refusal.openSettings} />}
          <Button label={retry} look="outline" onPress={() => setRefusal(undefined)} />
        </Notice>
      ) : (
        <>
          <Text>{hint}</Text>
          <QrCamera readsBarcodes onScan={setScanned} onRefusal={setRefusal} />
        </>
      )}
    </Sheet>
  );
}
