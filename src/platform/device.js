import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';

export const device = {
  getInfo: () => ({
    model: DeviceInfo.getModel(),
    osName: Platform.OS,
    osVersion: DeviceInfo.getSystemVersion(),
    appVersion: DeviceInfo.getVersion(),
  }),
};
