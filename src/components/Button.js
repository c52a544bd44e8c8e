import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', color: 'onPrimary' },
  secondary: { background: 'surfaceStrong', color: 'text' },
  danger: { background: 'negativeSurface', color: 'negative' },
  text: { background: 'transparent', color: 'textSecondary' },
};

const SIZES = {
  large: { textVariant: 'lead', iconSize: 19, hitSlop: 0 },
  small: { textVariant: 'secondary', iconSize: 15, hitSlop: 5 },
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  const { textVariant, iconSize, hitSlop } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      isBusy={isLoading}
      hitSlop={hitSlop}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <>
          {icon && <Icon icon={icon} size={iconSize} color={color} />}
          <Text variant={textVariant} weight="semibold" color={color} align="center" style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  large: { minHeight: 50, borderRadius: radius.pill, paddingHorizontal: spacing.md },
  small: { minHeight: 34, borderRadius: radius.chip, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
