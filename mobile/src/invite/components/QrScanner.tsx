import { Camera, CameraView } from "expo-camera";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { prepareScanner } from "../prepare-scanner";

type QrScannerProps = { onScan(text: string): void; onUnavailable(): void };

const QR_ONLY = { barcodeTypes: ["qr" as const] };

export default function QrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const [isAllowed, setAllowed] = useState(false);
  useEffect(() => {
    prepareScanner()
      .then(() => Camera.requestCameraPermissionsAsync())
      .then(({ granted }) => (granted ? setAllowed(true) : onUnavailable()), onUnavailable);
  }, [onUnavailable]);
  return (
    <View role="img" aria-label="Camera view" className="h-64 overflow-hidden rounded-field bg-night-ground">
      {isAllowed && (
        <CameraView
          style={{ flex: 1 }}
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={onUnavailable}
        />
      )}
    </View>
  );
}
