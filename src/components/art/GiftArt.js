import { Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function GiftArt() {
  const { paper } = useArtColors();
  return (
    <Pedestal outline="M36 26h64v14h-5v34H41V40h-5z">
      <Path d="M41 40h54" />
      <Path
        d="M62 26h12v48H62zM68 26C62 8 47 8 47 17c0 7 12 9 21 9zM68 26c6-18 21-18 21-9 0 7-12 9-21 9z"
        fill={paper}
      />
    </Pedestal>
  );
}
