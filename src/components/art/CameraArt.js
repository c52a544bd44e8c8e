import { Circle } from 'react-native-svg';
import { Pedestal } from './Pedestal';
import { useArtColors } from './useArtColors';

export function CameraArt() {
  const { ink, paper } = useArtColors();
  return (
    <Pedestal outline="M39 23h12l6-9h22l6 9h12a6 6 0 0 1 6 6v37a6 6 0 0 1-6 6H39a6 6 0 0 1-6-6V29a6 6 0 0 1 6-6z">
      <Circle cx={68} cy={46} r={17} fill={paper} />
      <Circle cx={68} cy={46} r={8} fill={ink} />
      <Circle cx={94} cy={32} r={1.5} fill={ink} />
    </Pedestal>
  );
}
