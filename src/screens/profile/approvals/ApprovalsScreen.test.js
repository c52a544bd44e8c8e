import { screen } from '@testing-library/react-native';
import { MaxUint256, parseEther } from 'ethers';
import { renderScreen } from '../../../../test/render';
import { createTestServices, TEST_CONFIG } from '../../../../test/services';
import { advanceTime, mineBlock, pressButton } from '../../../../test/swapScreen';
import { addTestWallet, enterPin, TEST_ADDRESS } from '../../../../test/wallet';
import { ApiError } from '../../../api/httpClient';
import { CONTRACTS, ETHER_ADDRESS, getTokenBySymbol } from '../../../ethereum/catalog';
import { ProfileScreen } from '../ProfileScreen';
import { ApprovalsScreen } from './ApprovalsScreen';

jest.useFakeTimers();

let services;

beforeEach(async () => {
  services = createTestServices();
  await addTestWallet(services);
  services.chainApi.setBalance(TEST_ADDRESS, ETHER_ADDRESS, parseEther('1'));
  services.chainApi.setAllowance(TEST_ADDRESS, CONTRACTS.swapRouter02, getTokenBySymbol('USDC').address, 250_000_000n);
});

async function renderApprovals() {
  await renderScreen(ApprovalsScreen, { services });
  await advanceTime();
}

test('lists the allowances of the router and of the settlement contract', async () => {
  services.chainApi.setAllowance(
    TEST_ADDRESS,
    TEST_CONFIG.settlementAddress,
    getTokenBySymbol('DAI').address,
    MaxUint256 - 5n,
  );

  await renderApprovals();

  expect(screen.getByText('Up to 250.00 USDC')).toBeOnTheScreen();
  expect(screen.getByText('Unlimited DAI')).toBeOnTheScreen();
});

test('shows a revocation as pending, and removes the row once it is mined', async () => {
  await renderApprovals();
  await pressButton('Revoke USDC');
  await pressButton('Revoke now');
  await enterPin();
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await mineBlock(services);

  expect(screen.getByRole('heading', { name: 'No approvals' })).toBeOnTheScreen();
});

test('counts the approvals in Profile', async () => {
  await renderScreen(ProfileScreen, { services });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Token approvals' })).toHaveTextContent(/1$/);
});

test('loads the allowances again on Retry', async () => {
  services.chainApi.fetchAllowances.mockRejectedValueOnce(new ApiError('node_unavailable', 'Try again soon.', 503));
  await renderApprovals();

  await pressButton('Retry');

  expect(screen.getByText('Up to 250.00 USDC')).toBeOnTheScreen();
});
