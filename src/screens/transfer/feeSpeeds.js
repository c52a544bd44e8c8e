export const FEE_SPEEDS = {
  slow: { label: 'Slow', duration: '~2 min' },
  normal: { label: 'Normal', duration: '~30 sec' },
  fast: { label: 'Fast', duration: '~12 sec' },
};
