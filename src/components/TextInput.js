import { TextInput as NativeTextInput } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_FONT_SCALE, fonts } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

/** An unframed input with the theme's font, colors and keyboard appearance. */
export function TextInput({ style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: { minWidth: 0, padding: 0, color: colors.text, fontFamily: fonts.regular, fontSize: 15 },
}));
