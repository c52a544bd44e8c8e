import { Pedestal } from './Pedestal';

export function StarArt() {
  return <Pedestal outline="M68 6l10.5 23 25 2.8-18.6 17 5.1 24.7L68 61 46 73.5l5.1-24.7-18.6-17 25-2.8z" />;
}
