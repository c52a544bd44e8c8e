import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google server to test reachability. Koban contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  // isConnected is null while it is unknown.
  subscribe: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
