import { useImperativeHandle, useRef } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';
import { fonts } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const DIGIT_COUNT = 6;
const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 50;
const NO_AUTOFILL_PROPS = { autoComplete: 'off', importantForAutofill: 'no', textContentType: 'none' };
// Screen readers use the labelled input; the cells only mirror it.
const CELL_TEXT_PROPS = { 'aria-hidden': true, maxFontSizeMultiplier: 1.2 };

/** Six cells for a PIN (`isSecret`) or a one-time code. `ref` exposes `clear()`, `focus()` and `shake()`. */
export function CodeCells({ label, isSecret = false, autoFocus = true, disabled = false, onChange, onFilled, ref }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useImperativeHandle(ref, () => ({
    clear: () => inputRef.current.clear(),
    focus: () => inputRef.current.focus(),
    shake: () => offset.set(withSequence(...SHAKE_OFFSETS.map(x => withTiming(x, { duration: SHAKE_STEP_MS })))),
  }));

  return (
    <Animated.View style={[styles.container, shakeStyle]}>
      <OtpInput
        ref={inputRef}
        type="numeric"
        numberOfDigits={DIGIT_COUNT}
        secureTextEntry={isSecret}
        autoFocus={autoFocus}
        disabled={disabled}
        hideStick
        focusColor={colors.primary}
        onTextChange={onChange}
        onFilled={onFilled}
        textProps={CELL_TEXT_PROPS}
        textInputProps={{
          'aria-label': label,
          keyboardAppearance: isDark ? 'dark' : 'light',
          ...(isSecret && NO_AUTOFILL_PROPS),
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          disabledPinCodeContainerStyle: styles.disabledCell,
          pinCodeTextStyle: isSecret ? styles.dot : styles.digit,
        }}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { alignSelf: 'center', width: '100%', maxWidth: 304 },
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 50,
    borderRadius: radius.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  disabledCell: { opacity: 0.5 },
  digit: { fontFamily: fonts.semibold, fontSize: 22, color: colors.text },
  dot: { fontFamily: fonts.bold, fontSize: 34, marginTop: -3, color: colors.text },
}));
