import { Circle, Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function OrderArt() {
  const { gold, paper } = useArtColors();
  return (
    <Pedestal outline="M68 8a33 33 0 1 1 0 66 33 33 0 0 1 0-66z">
      <Circle cx={68} cy={41} r={22} fill={paper} />
      <Circle cx={68} cy={41} r={11} fill={gold} />
      <Path d="M93 17l1-8 7-6 1 6 6 1-7 7z" fill={paper} />
      <Path d="M68 41l25-24" strokeWidth={3} />
    </Pedestal>
  );
}
