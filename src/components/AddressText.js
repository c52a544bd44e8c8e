import { Text } from './Text';

/** A whole address in two lines of four-digit groups, for comparing it by eye. */
export function AddressText({ address, variant = 'rowTitle', align = 'left' }) {
  const groups = address.slice(2).match(/.{4}/g);
  return (
    <Text aria-label={address} variant={variant} weight="regular" color="textSecondary" align={align}>
      <Text variant={variant} weight="semibold">
        0x {groups[0]}
      </Text>{' '}
      {groups.slice(1, 5).join(' ')}
      {'\n'}
      {groups.slice(5, 9).join(' ')}{' '}
      <Text variant={variant} weight="semibold">
        {groups[9]}
      </Text>
    </Text>
  );
}
