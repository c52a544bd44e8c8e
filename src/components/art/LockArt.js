import { Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function LockArt() {
  const { ink, paper } = useArtColors();
  return (
    <Pedestal outline="M47 33h42a6 6 0 0 1 6 6v30a6 6 0 0 1-6 6H47a6 6 0 0 1-6-6V39a6 6 0 0 1 6-6z">
      <Path d="M49 33v-9a19 19 0 0 1 38 0v9h-8v-9a11 11 0 0 0-22 0v9z" fill={paper} />
      <Path d="M68 45a5 5 0 0 1 2.5 9.3L72 63h-8l1.5-8.7A5 5 0 0 1 68 45z" fill={ink} />
    </Pedestal>
  );
}
