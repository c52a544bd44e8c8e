import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, fonts, textVariants } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export function Text({ variant = 'body', weight, color = 'text', align, isTabular = false, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
