import { Circle, Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function ProfileArt() {
  const { paper } = useArtColors();
  return (
    <Pedestal outline="M68 43c18 0 29 10 29 26v5H39v-5c0-16 11-26 29-26z">
      <Circle cx={68} cy={22} r={16} fill={paper} />
      <Path d="M58 44l10 11 10-11" />
    </Pedestal>
  );
}
