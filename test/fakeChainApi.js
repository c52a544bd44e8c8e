/* eslint-env jest */
import { Interface, parseUnits, Transaction } from 'ethers';
import { ApiError } from '../src/api/httpClient';
import { ETHER_ADDRESS, TOKENS } from '../src/ethereum/catalog';

const tokenInterface = new Interface([
  'function transfer(address, uint256)',
  'function approve(address, uint256)',
  'function deposit() payable',
]);

/** Returns a GET /chain/fee response whose priority fees are 1, 2 and 3 gwei. */
export function createFees(baseFeeGwei = 1) {
  const baseFeePerGas = parseUnits(String(baseFeeGwei), 'gwei');
  const createCaps = priorityFeeGwei => ({
    maxFeePerGas: String(2n * baseFeePerGas + parseUnits(priorityFeeGwei, 'gwei')),
    maxPriorityFeePerGas: String(parseUnits(priorityFeeGwei, 'gwei')),
  });
  return {
    blockNumber: 100,
    baseFeePerGas: String(baseFeePerGas),
    slow: createCaps('1'),
    normal: createCaps('2'),
    fast: createCaps('3'),
  };
}

/** A ChainApi over an in-memory node that follows geth's nonce and replacement rules. */
export function createFakeChainApi() {
  const balances = new Map();
  const allowances = new Map();
  const incomingTransfers = [];
  let pool = [];
  let minedTransactions = [];
  let blockNumber = 100;
  let finalizedBlockNumber = 100;

  const getBalance = (address, tokenAddress) => balances.get(`${address}:${tokenAddress}`) ?? 0n;
  const setBalance = (address, tokenAddress, raw) => balances.set(`${address}:${tokenAddress}`, BigInt(raw));
  const addBalance = (address, tokenAddress, change) =>
    setBalance(address, tokenAddress, getBalance(address, tokenAddress) + change);
  const setAllowance = (owner, spender, tokenAddress, raw) =>
    allowances.set(`${owner}:${spender}:${tokenAddress}`, raw);
  const mapTokens = getAmount => Object.fromEntries(TOKENS.map(({ address }) => [address, String(getAmount(address))]));
  const findPooled = (from, nonce) => pool.find(pooled => pooled.from === from && pooled.nonce === nonce);
  const getGasUsed = data => (data === '0x' ? 21_000 : 60_000);

  function getNonce(address, lastBlockNumber = blockNumber) {
    return minedTransactions.filter(
      mined => mined.transaction.from === address && mined.receipt.blockNumber <= lastBlockNumber,
    ).length;
  }

  function getPendingNonce(address) {
    let nonce = getNonce(address);
    while (findPooled(address, nonce)) {
      nonce += 1;
    }
    return nonce;
  }

  function addToPool(transaction) {
    if (transaction.nonce < getNonce(transaction.from)) {
      throw new ApiError('nonce_too_low', 'Another transaction took this one’s place.', 409);
    }
    const replaced = findPooled(transaction.from, transaction.nonce);
    const isRaised = capName => transaction[capName] * 100n >= replaced[capName] * 110n;
    if (replaced && !(isRaised('maxFeePerGas') && isRaised('maxPriorityFeePerGas'))) {
      throw new ApiError('replacement_underpriced', 'The new fee is too low.', 409);
    }
    pool = [...pool.filter(pooled => pooled !== replaced), transaction];
  }

  /** Applies a successful call to the balances and allowances, and returns its token transfers. */
  function executeCall({ from, to, data, value }) {
    const { name, args } = (data !== '0x' && tokenInterface.parseTransaction({ data })) || {};
    addBalance(from, ETHER_ADDRESS, -value);
    addBalance(to, ETHER_ADDRESS, value);
    if (name === 'transfer') {
      addBalance(from, to, -args[1]);
      addBalance(args[0], to, args[1]);
      return [{ tokenAddress: to, from, to: args[0], amount: String(args[1]) }];
    }
    if (name === 'approve') {
      setAllowance(from, args[0], to, args[1]);
    }
    if (name === 'deposit') {
      addBalance(from, to, value);
    }
    return [];
  }

  function includeTransaction(transaction, { isSuccess = true, ...receiptFields } = {}) {
    const gasUsed = getGasUsed(transaction.data);
    const feeWei = BigInt(gasUsed) * transaction.maxFeePerGas;
    addBalance(transaction.from, ETHER_ADDRESS, -feeWei);
    const receipt = {
      blockNumber,
      minedAt: new Date().toISOString(),
      gasUsed,
      feeWei: String(feeWei),
      transfers: isSuccess && !receiptFields.transfers ? executeCall(transaction) : [],
      wrappedWei: String(transaction.data === '0x' ? 0n : transaction.value),
      unwrappedWei: '0',
      failure: null,
      ...receiptFields,
    };
    const replaced = findPooled(transaction.from, transaction.nonce);
    pool = pool.filter(pooled => pooled !== replaced);
    minedTransactions.push({ transaction, status: isSuccess ? 'confirmed' : 'failed', receipt });
  }

  function lookUpTransaction(hash) {
    const mined = minedTransactions.find(({ transaction }) => transaction.hash === hash);
    if (!mined) {
      return { hash, status: pool.some(pooled => pooled.hash === hash) ? 'pending' : 'unknown', receipt: null };
    }
    const isFinalized = mined.receipt.blockNumber <= finalizedBlockNumber;
    return { hash, status: mined.status, receipt: { ...mined.receipt, isFinalized } };
  }

  return {
    fetchBalances: jest.fn(async address => mapTokens(tokenAddress => getBalance(address, tokenAddress))),
    fetchAllowances: jest.fn(async (owner, spender) =>
      mapTokens(tokenAddress => allowances.get(`${owner}:${spender}:${tokenAddress}`) ?? 0n),
    ),
    fetchAccount: jest.fn(async address => ({
      accountType: 'eoa',
      nonces: {
        latest: getNonce(address),
        pending: getPendingNonce(address),
        finalized: getNonce(address, finalizedBlockNumber),
      },
    })),
    fetchFees: jest.fn(async () => createFees()),
    fetchQuote: jest.fn(),
    estimateGas: jest.fn(async ({ data }) => getGasUsed(data)),
    broadcastTransaction: jest.fn(async rawTransaction => {
      const transaction = decodeTransaction(rawTransaction);
      if (lookUpTransaction(transaction.hash).status === 'unknown') {
        addToPool(transaction);
      }
      return { hash: transaction.hash };
    }),
    fetchTransaction: jest.fn(async hash => lookUpTransaction(hash)),
    fetchTransfers: jest.fn(async ({ address }, fromBlock) => ({
      trackedSince: '2027-01-01T12:00:00Z',
      transfers: incomingTransfers.filter(transfer => transfer.to === address && transfer.blockNumber >= fromBlock),
      nextFromBlock: finalizedBlockNumber + 1,
      hasMore: false,
    })),
    deleteTransfers: jest.fn(async () => {}),

    getBalance,
    setBalance,
    setAllowance,
    incomingTransfers,
    getPooledTransactions: () => pool,

    /** Mines every pooled transaction that has no nonce gap. `outcome` holds `isSuccess` and receipt fields. */
    mineBlock(outcome) {
      blockNumber += 1;
      for (const transaction of [...pool].sort((first, second) => first.nonce - second.nonce)) {
        if (transaction.nonce === getNonce(transaction.from)) {
          includeTransaction(transaction, outcome);
        }
      }
    },
    /** Mines `transaction` whether or not the pool has it, as a private relay or another node can. */
    mineTransaction(transaction, outcome) {
      blockNumber += 1;
      includeTransaction(transaction, outcome);
    },
    clearPool() {
      pool = [];
    },
    /** Returns the last block's transactions to the pool. Balances are not restored. */
    reorganize() {
      const orphaned = minedTransactions.filter(mined => mined.receipt.blockNumber === blockNumber);
      minedTransactions = minedTransactions.filter(mined => !orphaned.includes(mined));
      pool = [...pool, ...orphaned.map(mined => mined.transaction)];
    },
    finalize() {
      finalizedBlockNumber = blockNumber;
    },
  };
}

/** Copies the fields once, because ethers recovers `from` on every read. */
export function decodeTransaction(rawTransaction) {
  const { hash, from, to, chainId, nonce, data, value, gasLimit, maxFeePerGas, maxPriorityFeePerGas } =
    Transaction.from(rawTransaction);
  return { hash, from, to, chainId, nonce, data, value, gasLimit, maxFeePerGas, maxPriorityFeePerGas };
}
