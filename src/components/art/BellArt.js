import { Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function BellArt() {
  const { paper } = useArtColors();
  return (
    <Pedestal outline="M68 10c14 0 22 10 22 24 0 14 3 19 9 25v5H37v-5c6-6 9-11 9-25 0-14 8-24 22-24z">
      <Path d="M59 64a9 9 0 0 0 18 0zM64 10a4 5 0 0 1 8 0z" fill={paper} />
      <Path d="M54 34c0-7 3-12 8-15M42 57h52" />
    </Pedestal>
  );
}
