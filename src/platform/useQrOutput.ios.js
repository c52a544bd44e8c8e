import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

const OBJECT_TYPES = ['qr'];

/** Returns a camera output that reads QR codes with AVFoundation. */
export function useQrOutput({ onScan }) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
}
