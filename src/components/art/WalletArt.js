import { Circle, Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function WalletArt() {
  const { ink, paper } = useArtColors();
  return (
    <Pedestal outline="M40 24h56a7 7 0 0 1 7 7v36a7 7 0 0 1-7 7H40a7 7 0 0 1-7-7V31a7 7 0 0 1 7-7z">
      <Path d="M42 24 84 9l6 15z" fill={paper} />
      <Path d="M103 41H85a8 8 0 0 0 0 16h18z" fill={paper} />
      <Circle cx={86} cy={49} r={2} fill={ink} />
      <Path d="M41 33h22M41 65h10" />
    </Pedestal>
  );
}
