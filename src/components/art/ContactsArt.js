import { Circle, Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function ContactsArt() {
  const { paper } = useArtColors();
  return (
    <Pedestal outline="M48 8h42a6 6 0 0 1 6 6v55a6 6 0 0 1-6 6H48a6 6 0 0 1-6-6V14a6 6 0 0 1 6-6z">
      <Circle cx={73} cy={32} r={8} fill={paper} />
      <Path d="M59 58c0-9 6-13 14-13s14 4 14 13z" fill={paper} />
      <Path d="M50 8v67" />
    </Pedestal>
  );
}
