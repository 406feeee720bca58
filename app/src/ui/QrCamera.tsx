import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import Scan from 'lucide-react-native/icons/scan';
import { Suspense, useEffect, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { CameraView } from './CameraView';
import { Loading } from './states';
import { radius, THEMES } from './theme';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
/** Some decoders take an EAN-13 that starts with a zero for a UPC-A. */
const WITH_BARCODES: BarcodeSettings = { barcodeTypes: ['qr', 'ean13', 'upc_a'] };

const { colors } = THEMES.light.customer;

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
});

export interface CameraRefusal {
  /** Given where the phone will not ask again by itself. */
  openSettings?: () => void;
}

interface QrCameraProps {
  /** Called over and over while a code is in sight. In browsers, expo-camera keeps the first one that it is given. */
  onScan: (text: string) => void;
  /** Permission was refused, or no camera works. Mount it afresh to try again. */
  onRefusal: (refusal: CameraRefusal) => void;
  readsBarcodes?: boolean;
}

export function QrCamera({ onScan, onRefusal, readsBarcodes = false }: QrCameraProps): ReactNode {
  const isFocused = useIsFocused();
  const [permission] = useCameraPermissions({ request: true });
  useEffect(() => {
    if (!permission || permission.granted) return;
    onRefusal(permission.canAskAgain ? {} : { openSettings: () => void Linking.openSettings() });
  }, [permission, onRefusal]);

  return (
    <Suspense fallback={<Loading />}>
      <View aria-hidden style={styles.viewfinder}>
        {permission?.granted && isFocused && (
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            barcodeScannerSettings={readsBarcodes ? WITH_BARCODES : QR_ONLY}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={() => onRefusal({})}
          />
        )}
        <View>
          <Scan size={260} strokeWidth={0.5} color={colors.card} />
        </View>
      </View>
    </Suspense>
  );
}
