export const ORDER_TABS = [
  {
    value: 'open',
    label: 'Open',
    statuses: ['open'],
    emptyMessage: 'Name your price and Koban trades when the market gets there.',
  },
  {
    value: 'filled',
    label: 'Filled',
    statuses: ['filled'],
    emptyMessage: 'Orders that reach their price show here.',
  },
  {
    value: 'cancelled',
    label: 'Cancelled',
    statuses: ['cancelled', 'invalid'],
    emptyMessage: 'You can cancel an open order for free at any time.',
  },
  {
    value: 'expired',
    label: 'Expired',
    statuses: ['expired'],
    emptyMessage: 'Orders that run out of time show here. They cost nothing.',
  },
];
