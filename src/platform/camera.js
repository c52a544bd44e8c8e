import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { useQrOutput } from './useQrOutput';

/** Resolves to 'granted', 'denied' or 'unavailable'. */
async function requestAccess() {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  if (!deviceFactory.getDefaultCamera('back')) {
    return 'unavailable';
  }
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  return VisionCamera.cameraPermissionStatus === 'authorized' ? 'granted' : 'denied';
}

function QrScannerView({ isActive, onScan, onError, style }) {
  const device = useCameraDevice('back');
  const qrOutput = useQrOutput({ onScan, onError });

  return device ? (
    <Camera device={device} outputs={[qrOutput]} isActive={isActive} onError={onError} style={style} />
  ) : null;
}

export const camera = { requestAccess, QrScannerView };
