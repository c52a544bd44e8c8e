import { Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';

export function OfflineArt() {
  return (
    <Pedestal outline="M46 68a18 18 0 0 1-2-35.9 24 24 0 0 1 46.5-2A19 19 0 0 1 88 68z">
      <Path d="M59 38l18 18M77 38 59 56" strokeWidth={4} />
    </Pedestal>
  );
}
