import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanFace from 'lucide-react-native/icons/scan-face';

/** The name and icon of each type that `platform.biometrics.getType()` returns. */
export const BIOMETRY = {
  faceId: { name: 'Face ID', icon: ScanFace },
  touchId: { name: 'Touch ID', icon: Fingerprint },
  fingerprint: { name: 'Fingerprint Unlock', icon: Fingerprint },
  face: { name: 'Face Unlock', icon: ScanFace },
  iris: { name: 'Iris Unlock', icon: ScanEye },
};
