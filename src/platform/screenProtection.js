import { CaptureProtection } from 'react-native-capture-protection';
import { darkColors } from '../theme/colors';

// During a recording, iOS covers the phone's own display too. The library's default cover is blank.
const RECORDING_COVER = {
  text: 'Stop screen recording or sharing',
  textColor: darkColors.text,
  backgroundColor: darkColors.background,
};

/** Leaves out the app switcher, which SceneDelegate and MainActivity cover for every screen. */
export const screenProtection = {
  setCaptureBlocked: isBlocked =>
    isBlocked
      ? CaptureProtection.prevent({ screenshot: true, record: RECORDING_COVER })
      : CaptureProtection.allow({ screenshot: true, record: true }),
};
