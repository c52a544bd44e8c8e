export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { chip: 8, card: 12, amountCard: 16, sheet: 20, dialog: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const ROW_HEIGHT = 62;
export const HEADER_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 56;
export const ANIMATION_MS = 200;
