import { Pressable, StyleSheet } from 'react-native';

/** The base of every control. It dims while pressed or disabled; `isBusy` blocks presses without dimming. */
export function Touchable({ disabled = false, isBusy = false, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.3 },
});
