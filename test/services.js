import { createServices } from '../src/createServices';
import { stateRestored } from '../src/store/persistence';
import { createFakeChainApi } from './fakeChainApi';
import { createFakeMarketApi } from './fakeMarketApi';
import { createFakePlatform } from './fakePlatform';
import { createFakeSocket } from './fakeSocket';
import { createTestVault } from './wallet';

export const TEST_CONFIG = {
  apiUrl: 'https://api.koban.test',
  chainId: 31337,
  settlementAddress: '0x5FbDB2315678afecb367f032d93F642f64180aa3',
  explorerUrl: 'https://explorer.koban.test',
};

/** The app's real store and vault on fake capabilities and APIs. `state` maps slice names to field values. */
export function createTestServices({ platform = createFakePlatform(), state = {}, ...overrides } = {}) {
  const services = createServices({
    platform,
    config: TEST_CONFIG,
    chainApi: createFakeChainApi(),
    marketApi: createFakeMarketApi(),
    socket: createFakeSocket(),
    profileSocket: createFakeSocket(),
    vault: createTestVault(platform),
    ...overrides,
  });
  services.store.dispatch(stateRestored(state));
  return services;
}
