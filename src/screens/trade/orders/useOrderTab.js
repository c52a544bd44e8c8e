import { useState } from 'react';
import { ORDER_TABS } from './orderTabs';

const LAST_CLOSED = 'lastClosed';

function findLastClosedTab(orders) {
  const [lastClosedOrder] = orders
    .filter(order => order.status !== 'open')
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return ORDER_TABS.find(tab => tab.statuses.includes(lastClosedOrder?.status ?? 'open'));
}

/** Returns the selected entry of `ORDER_TABS` and a setter that takes its value. A new order selects Open. */
export function useOrderTab(orders, openOrderCount, params) {
  const [selection, setSelection] = useState('open');
  const [previousOpenOrderCount, setPreviousOpenOrderCount] = useState(openOrderCount);
  const [appliedParams, setAppliedParams] = useState();

  if (openOrderCount !== previousOpenOrderCount) {
    setPreviousOpenOrderCount(openOrderCount);
    if (openOrderCount > previousOpenOrderCount) setSelection('open');
  }
  // Resolved on each render, because a notification can be pressed before its order has been fetched.
  if (params?.showsClosedOrder && params !== appliedParams) {
    setAppliedParams(params);
    setSelection(LAST_CLOSED);
  }

  const tab =
    selection === LAST_CLOSED ? findLastClosedTab(orders) : ORDER_TABS.find(({ value }) => value === selection);
  return [tab, setSelection];
}
