import { act, screen } from '@testing-library/react-native';
import { parseEther } from 'ethers';
import { createTestServices } from '../test/services';
import { addTestWallet, enterPin } from '../test/wallet';
import { launchApp, pressControl } from '../test/walletFlows';
import { ETHER_ADDRESS } from './ethereum/catalog';
import { balancesReceived } from './slices/balancesSlice';

jest.useFakeTimers();

let services;
let wallet;

function receiveEtherBalance(amountText) {
  const balances = { [ETHER_ADDRESS]: String(parseEther(amountText)) };
  services.store.dispatch(balancesReceived({ walletId: wallet.id, balances, updatedAt: Date.now() }));
}

beforeEach(async () => {
  services = createTestServices();
  wallet = await addTestWallet(services);
  receiveEtherBalance('2');
  await services.persistence.save();

  services = createTestServices({ platform: services.platform });
  services.chainApi.fetchBalances.mockReturnValue(new Promise(() => {}));
  await launchApp(services);
  await enterPin();
});

test('shows the stored balances before the server answers', () => {
  expect(screen.getByText('2.00 ETH')).toBeOnTheScreen();
});

test('does not render a tab while it is hidden', async () => {
  await pressControl('Profile', 'tab');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await act(async () => receiveEtherBalance('3'));

  expect(screen.getByText('2.00 ETH', { includeHiddenElements: true })).toBeOnTheScreen();
});
