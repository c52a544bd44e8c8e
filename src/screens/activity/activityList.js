const EXCHANGE_KINDS = ['swap', 'fill', 'wrap', 'unwrap'];

export const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'swaps', label: 'Swaps', kinds: EXCHANGE_KINDS },
  { value: 'sent', label: 'Sent', kinds: ['send'] },
  { value: 'received', label: 'Received', kinds: ['receive', 'redeem'] },
];

export function isExchange(entry) {
  return EXCHANGE_KINDS.includes(entry.kind);
}

export function filterEntries(entries, filterValue) {
  const { kinds } = FILTERS.find(filter => filter.value === filterValue);
  return kinds ? entries.filter(entry => kinds.includes(entry.kind)) : entries;
}

/** Returns the sorted `entries` with an item of kind 'day' before the first entry of each local day. */
export function insertDayHeadings(entries) {
  const items = [];
  let dayStart = Infinity;
  for (const entry of entries) {
    if (entry.timestamp < dayStart) {
      dayStart = new Date(entry.timestamp).setHours(0, 0, 0, 0);
      items.push({ id: `day:${dayStart}`, kind: 'day', timestamp: dayStart });
    }
    items.push(entry);
  }
  return items;
}
