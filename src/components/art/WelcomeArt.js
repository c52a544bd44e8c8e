import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useArtColors } from './useArtColors';

export function WelcomeArt({ width = '100%', height = 300 }) {
  const { line, face, side, shadow, gold, ink } = useArtColors();
  return (
    <Svg width={width} height={height} viewBox="0 0 330 300" aria-hidden>
      <G fill="none" stroke={line} strokeWidth={1.7} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M62 236 30 252H8M268 236l30 16h24M110 272l-22 14H60M222 272l22 14h26" />
        <G fill={line}>
          <Ellipse cx={8} cy={252} rx={5} ry={2.6} />
          <Ellipse cx={322} cy={252} rx={5} ry={2.6} />
          <Ellipse cx={60} cy={286} rx={5} ry={2.6} />
          <Ellipse cx={270} cy={286} rx={5} ry={2.6} />
        </G>
        <Path d="M165 172 270 218v20l-105 48-105-48v-20z" fill={face} />
        <Path d="M165 266 270 218v20l-105 48z" fill={side} />
        <Path d="M60 218l105 48" />
        <Ellipse cx={165} cy={219} rx={44} ry={15} fill={shadow} stroke="none" />
        <Path d="M42 128c-6-26 44-56 112-66s128 2 134 28-44 56-112 66S48 154 42 128" strokeDasharray="3 6" />
        <G transform="rotate(9 165 108)">
          <Rect x={116} y={18} width={114} height={178} rx={57} fill={side} />
          <G stroke={ink}>
            <Rect x={104} y={16} width={114} height={178} rx={57} fill={gold} />
            <Rect x={114} y={26} width={94} height={158} rx={47} />
            <Path d="M138 48h46M130 58h62M130 152h62M138 162h46" strokeWidth={1.3} />
            <Path d="M146 78v54M178 78l-31 27 31 27" strokeWidth={8} />
          </G>
        </G>
        <Circle cx={48} cy={126} r={26} fill={side} />
        <Circle cx={44} cy={124} r={26} fill={face} />
        <Path d="m44 108 10 16-10 6-10-6zM35 129l9 12 9-12-9 5z" />
        <Circle cx={290} cy={88} r={23} fill={side} />
        <Circle cx={286} cy={86} r={23} fill={face} />
        <Path d="M276 81h19l-5-5M296 91h-19l5 5" strokeWidth={2} />
      </G>
    </Svg>
  );
}
