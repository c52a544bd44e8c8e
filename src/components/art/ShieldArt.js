import { Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function ShieldArt() {
  const { paper } = useArtColors();
  return (
    <Pedestal outline="M68 5c8 7 18 10 29 10v24c0 19-12 31-29 38-17-7-29-19-29-38V15c11 0 21-3 29-10z">
      <Path d="M68 25a8 8 0 0 1 4 15l2 13H62l2-13a8 8 0 0 1 4-15z" fill={paper} />
    </Pedestal>
  );
}
