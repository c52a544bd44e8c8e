const { formatEther, formatUnits, Interface, ZeroAddress } = require('ethers');

const { ACCOUNTS, MARKET_ADDRESS, SETTLEMENT_ADDRESS } = require('../chain/accounts');
const { CONTRACTS, FEEDS, TOKENS } = require('../chain/catalog');

const LISTED_TRANSACTION_COUNT = 6;
const MAX_SCANNED_BLOCK_COUNT = 300;

const tokenInterface = new Interface(['event Transfer(address indexed from, address indexed to, uint256 value)']);
const tokensByAddress = new Map(TOKENS.map(token => [token.address, token]));

const ADDRESS_LABELS = new Map([
  ...TOKENS.map(token => [token.address, `${token.symbol} contract`]),
  [ACCOUNTS.executor.address, 'Order executor'],
  [ACCOUNTS.faucet.address, 'Faucet'],
  [ACCOUNTS.feeRecipient.address, 'Fee recipient'],
  [ACCOUNTS.treasury.address, 'Treasury'],
  [CONTRACTS.swapRouter02, 'Uniswap router'],
  [MARKET_ADDRESS, 'Test market'],
  [SETTLEMENT_ADDRESS, 'Order settlement'],
  [ZeroAddress, 'Minted'],
]);

function describeAddress(address) {
  return { address, label: address === null ? 'New contract' : ADDRESS_LABELS.get(address) };
}

function describeTransfers(logs) {
  return logs.flatMap(log => {
    const token = tokensByAddress.get(log.address);
    const transfer = token && tokenInterface.parseLog(log)?.args;
    if (!transfer) return [];
    return {
      token,
      amount: formatUnits(transfer.value, token.decimals),
      from: describeAddress(transfer.from),
      to: describeAddress(transfer.to),
    };
  });
}

async function describeReceipt(receipt) {
  const block = await receipt.getBlock();
  return {
    isSuccess: receipt.status === 1,
    blockNumber: receipt.blockNumber,
    minedAt: block.date,
    gasUsed: Number(receipt.gasUsed),
    feeEther: formatEther(receipt.fee),
    transfers: describeTransfers(receipt.logs),
  };
}

function isSimulated({ from, to }) {
  return from === ACCOUNTS.marketMaker.address || Object.values(FEEDS).includes(to);
}

/** A minimal block explorer for the local chain. */
function createExplorer(provider) {
  let recentTransactions = [];
  let nextBlockNumber = 0;

  /** Returns null for an unknown `hash`. `receipt` is null while the transaction is pending. */
  async function getTransaction(hash) {
    const transaction = await provider.getTransaction(hash);
    if (!transaction) return null;
    const receipt = await provider.getTransactionReceipt(hash);
    return {
      hash,
      from: describeAddress(transaction.from),
      to: describeAddress(transaction.to),
      nonce: transaction.nonce,
      valueEther: formatEther(transaction.value),
      receipt: receipt && (await describeReceipt(receipt)),
    };
  }

  async function scanBlock(blockNumber) {
    const { prefetchedTransactions } = await provider.getBlock(blockNumber, true);
    for (const { hash } of prefetchedTransactions.filter(transaction => !isSimulated(transaction))) {
      const transaction = await getTransaction(hash);
      recentTransactions = [transaction, ...recentTransactions].slice(0, LISTED_TRANSACTION_COUNT);
    }
  }

  /** Returns the latest mined transactions other than the simulator's, newest first. */
  async function listTransactions() {
    const latestBlockNumber = await provider.getBlockNumber();
    nextBlockNumber = Math.max(nextBlockNumber, latestBlockNumber - MAX_SCANNED_BLOCK_COUNT);
    while (nextBlockNumber <= latestBlockNumber) {
      await scanBlock(nextBlockNumber++);
    }
    return recentTransactions;
  }

  return { getTransaction, listTransactions };
}

module.exports = { createExplorer };
