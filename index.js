// These two stay first: ethers captures `crypto` when it loads, and gesture-handler installs its event receiver.
import 'react-native-get-random-values';
import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createServices } from './src/createServices';
import { registerBackgroundFetch } from './src/platform/backgroundFetch';
import { createNativePlatform } from './src/platform/createNativePlatform';
import { registerNativeKeyDerivation } from './src/wallet/keyDerivation';

// Babel inlines these values; buildEnvironment.js validates them for a release.
const config = {
  apiUrl: process.env.KOBAN_API_URL,
  chainId: Number(process.env.KOBAN_CHAIN_ID),
  settlementAddress: process.env.KOBAN_SETTLEMENT_ADDRESS,
  explorerUrl: process.env.KOBAN_EXPLORER_URL,
};

const services = createServices({ platform: createNativePlatform(), config });

function Root() {
  return <App services={services} />;
}

registerNativeKeyDerivation(QuickCrypto);
registerBackgroundFetch(() => services.notificationInbox.fetchPending());
AppRegistry.registerComponent(appName, () => Root);
