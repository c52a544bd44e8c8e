import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const WIDTH = 358;
const HEIGHT = 208;
const RINGS = [
  { margin: 12, opacity: 0.8 },
  { margin: 24, opacity: 0.6 },
  { margin: 37, opacity: 0.4 },
  { margin: 51, opacity: 0.22 },
];

function getCoinOutline(margin) {
  const halfWidth = 34 + margin;
  const halfHeight = 72 + margin;
  return { x: -halfWidth, y: -halfHeight, width: 2 * halfWidth, height: 2 * halfHeight, rx: halfWidth };
}

export function GiftCard() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <G transform="translate(302 108) rotate(18)">
            {RINGS.map(({ margin, opacity }) => (
              <Rect key={margin} {...getCoinOutline(margin)} fill="none" stroke={colors.accent} opacity={opacity} />
            ))}
            <Rect {...getCoinOutline(0)} fill={colors.accent} />
          </G>
        </Svg>
      </View>
      <Text variant="heading" color="paper">
        Koban
      </Text>
      <Text variant="title" weight="semibold" color="paper" maxFontSizeMultiplier={1}>
        {'Gift cards and\npromo codes'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    justifyContent: 'space-between',
    marginBottom: spacing.md,
    padding: 20,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.charcoal,
  },
}));
