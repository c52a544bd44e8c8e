import { Circle, Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function SearchArt() {
  const { paper } = useArtColors();
  return (
    <Pedestal outline="M62 7a27 27 0 0 1 22.5 42L101 66a5.5 5.5 0 0 1-8 8L76.5 57A27 27 0 1 1 62 7z">
      <Circle cx={62} cy={34} r={18} fill={paper} />
      <Path d="M51 33a11 11 0 0 1 10-10" />
    </Pedestal>
  );
}
