import { memo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { buildLayerPath } from './layerPaths';

const DEFAULT_STROKE_WIDTH = 1.3;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const LayerPath = memo(function LayerPath({ layer, xScale, yScale }) {
  const color = useTheme().colors[layer.color];
  const animatedProps = useAnimatedProps(() => ({ d: buildLayerPath(layer, xScale.get(), yScale.get()) }));
  const isLine = layer.shape === 'line';

  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={isLine ? 'none' : color}
      stroke={isLine ? color : 'none'}
      strokeWidth={layer.strokeWidth ?? DEFAULT_STROKE_WIDTH}
      strokeLinejoin="round"
      opacity={layer.opacity}
    />
  );
});
