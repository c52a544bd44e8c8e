import { Linking, Platform, Settings } from 'react-native';

export const links = {
  // Linking.getInitialURL() is always null in an iOS app with a scene. SceneDelegate.swift sets `initialUrl` instead.
  getInitialUrl: async () => (Platform.OS === 'ios' ? (Settings.get('initialUrl') ?? null) : Linking.getInitialURL()),
  openSettings: () => Linking.openSettings(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
