import { Interface } from 'ethers';

const tokenInterface = new Interface([
  'function transfer(address recipient, uint256 amount)',
  'function approve(address spender, uint256 amount)',
  // WETH only.
  'function deposit() payable',
  'function withdraw(uint256 amount)',
]);

export function encodeTransfer(recipient, amount) {
  return tokenInterface.encodeFunctionData('transfer', [recipient, amount]);
}

export function encodeApprove(spender, amount) {
  return tokenInterface.encodeFunctionData('approve', [spender, amount]);
}

export function encodeDeposit() {
  return tokenInterface.encodeFunctionData('deposit');
}

export function encodeWithdraw(amount) {
  return tokenInterface.encodeFunctionData('withdraw', [amount]);
}
