import { screen } from '@testing-library/react-native';
import { parseEther, ZeroAddress } from 'ethers';
import { renderWithOrders } from '../../test/orderScreens';
import { WETH } from '../ethereum/catalog';
import { OrderFundingWarning } from './OrderFundingWarning';

jest.useFakeTimers();

/** The wallet holds 3 WETH, and the order sells 1. */
async function queryWarning(props, orderFields = {}) {
  const Warning = () => <OrderFundingWarning tokenAddress={WETH.address} {...props} />;
  await renderWithOrders(Warning, { orders: [orderFields], balances: { WETH: '3' } });
  return screen.queryByText('Your open limit orders need 1 WETH.');
}

test('warns when spending leaves less than the open orders need', async () => {
  expect(await queryWarning({ spentAmount: parseEther('2') + 1n })).toBeOnTheScreen();
});

test('is absent when spending leaves exactly enough', async () => {
  expect(await queryWarning({ spentAmount: parseEther('2') })).toBeNull();
});

test('warns before a revocation', async () => {
  expect(await queryWarning({ isRevoking: true })).toBeOnTheScreen();
});

test('ignores the orders of another wallet', async () => {
  expect(await queryWarning({ isRevoking: true }, { maker: ZeroAddress })).toBeNull();
});
