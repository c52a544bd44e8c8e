import { CaptureProtection } from 'react-native-capture-protection';

// AppDelegate and MainActivity cover the app switcher, for every screen.
const CAPTURE_KINDS = { screenshot: true, record: true };

export const screenProtection = {
  setCaptureBlocked: isBlocked =>
    isBlocked ? CaptureProtection.prevent(CAPTURE_KINDS) : CaptureProtection.allow(CAPTURE_KINDS),
};
