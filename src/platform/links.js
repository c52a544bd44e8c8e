import { Linking } from 'react-native';

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  openSettings: () => Linking.openSettings(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
