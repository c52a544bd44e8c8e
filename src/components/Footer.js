import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';

/** Holds the buttons of a screen or a sheet. `hasDivider` separates it from content that scrolls beneath it. */
export function Footer({ hasDivider, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.footer, hasDivider && styles.divider]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
  },
  divider: { borderTopColor: colors.border },
}));
