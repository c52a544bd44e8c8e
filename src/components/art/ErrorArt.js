import { Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';

export function ErrorArt() {
  return (
    <Pedestal outline="M62 11a7 7 0 0 1 12 0l30 52a7 7 0 0 1-6 10.5H38A7 7 0 0 1 32 63z">
      <Path d="M68 30v18M68 60v.1" strokeWidth={5.5} />
    </Pedestal>
  );
}
