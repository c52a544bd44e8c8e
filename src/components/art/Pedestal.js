import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useArtColors } from './useArtColors';

/**
 * An isometric pedestal under an extruded gold shape, on a 140 × 124 canvas.
 * `outline` is the shape's path data; `children` are the details drawn on it.
 */
export function Pedestal({ outline, children }) {
  const { line, face, side, shadow, gold, ink } = useArtColors();
  return (
    <Svg width={154} height={136} viewBox="0 0 140 124" aria-hidden>
      <G fill="none" stroke={line} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M70 66l52 22v10l-52 23-52-23V88z" fill={face} />
        <Path d="M70 111l52-23v10l-52 23z" fill={side} />
        <Path d="M18 88l52 23M14 36v8M10 40h8M124 20v6M121 23h6" />
        <Ellipse cx={70} cy={89} rx={23} ry={8} fill={shadow} stroke="none" />
        <Path d={outline} transform="translate(5 2)" fill={side} />
        <G stroke={ink}>
          <Path d={outline} fill={gold} />
          {children}
        </G>
      </G>
    </Svg>
  );
}
