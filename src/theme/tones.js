/** The color names of each tone that a notice or badge can have. */
export const tones = {
  neutral: { color: 'textSecondary', background: 'surface' },
  accent: { color: 'accentText', background: 'accentSurface' },
  positive: { color: 'positive', background: 'positiveSurface' },
  warning: { color: 'warning', background: 'warningSurface' },
  negative: { color: 'negative', background: 'negativeSurface' },
};
