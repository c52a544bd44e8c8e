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

  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      outputs={[qrOutput]}
      isActive={isActive}
      // Android's default preview is a SurfaceView, which supports neither view layering nor transforms.
      implementationMode="compatible"
      onError={onError}
      style={style}
    />
  );
}

export const camera = { requestAccess, QrScannerView };
