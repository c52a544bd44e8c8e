import { Circle, Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function ClockArt() {
  const { paper } = useArtColors();
  return (
    <Pedestal outline="M68 8a33 33 0 1 1 0 66 33 33 0 0 1 0-66z">
      <Circle cx={68} cy={41} r={24} fill={paper} />
      <Path d="M68 26v15l10 7" strokeWidth={3.5} />
      <Path d="M48 41h3M85 41h3M68 58v3" />
    </Pedestal>
  );
}
