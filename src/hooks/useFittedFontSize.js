import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, textVariants } from '../theme/typography';

// The advance of Inter SemiBold's widest digit, in em.
const DIGIT_WIDTH = 0.66;
const MIN_FONT_SIZE = 11;

/**
 * Shrinks the font of `variant` until the figure in `text` fits the view that receives `onLayout`.
 * `adjustsFontSizeToFit` does not exist on TextInput.
 */
export function useFittedFontSize(text, variant) {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fittedSize = Math.floor(width / (text.length * DIGIT_WIDTH * fontScale));
  const isTooWide = width > 0 && fittedSize < textVariants[variant].fontSize;

  return {
    fontStyle: isTooWide ? { fontSize: Math.max(fittedSize, MIN_FONT_SIZE), letterSpacing: 0 } : null,
    onLayout: event => setWidth(event.nativeEvent.layout.width),
  };
}
