import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { CONTRACTS, TOKENS } from '../../../ethereum/catalog';
import { usePolledResource } from '../../../hooks/usePolledResource';
import { useServices } from '../../../hooks/useServices';
import { selectPendingTransactions } from '../../../slices/transactionsSlice';
import { selectActiveWallet } from '../../../slices/walletsSlice';

const PENDING_INTERVAL_MS = 12_000;
const IDLE_INTERVAL_MS = 60_000;

/** Returns the active wallet's nonzero allowances, in one `{ title, approvals }` group for each contract that has any. */
export function useApprovals() {
  const { chainApi, config } = useServices();
  const owner = useSelector(state => selectActiveWallet(state)?.address);

  const loadGroups = useCallback(async () => {
    async function fetchGroup(title, spender) {
      const allowances = await chainApi.fetchAllowances(owner, spender);
      const approvals = TOKENS.map(token => ({ token, spender, allowance: BigInt(allowances[token.address] ?? 0) }));
      return { title, approvals: approvals.filter(approval => approval.allowance > 0n) };
    }
    const groups = await Promise.all([
      fetchGroup('For swaps on Uniswap', CONTRACTS.swapRouter02),
      fetchGroup('For limit orders', config.settlementAddress),
    ]);
    return groups.filter(group => group.approvals.length > 0);
  }, [chainApi, config, owner]);

  // A change of interval also loads at once, so a revoked approval leaves the list when its transaction confirms.
  const hasPendingTransactions = useSelector(state => selectPendingTransactions(state).length > 0);
  const intervalMs = hasPendingTransactions ? PENDING_INTERVAL_MS : IDLE_INTERVAL_MS;
  const { data, error, reload } = usePolledResource(loadGroups, { intervalMs, isPaused: !owner });
  return { groups: data, error, reload };
}
