import { Path } from 'react-native-svg';
import { Pedestal } from './Pedestal';

export function ChartArt() {
  return (
    <Pedestal outline="M36 48h15v26H36zM60 12h15v62H60zM84 32h15v42H84z">
      <Path d="M40 54h7M64 18h7M88 38h7" />
    </Pedestal>
  );
}
