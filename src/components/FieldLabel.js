import { Text } from './Text';

export function FieldLabel({ children }) {
  return (
    <Text variant="secondary" weight="semibold">
      {children}
    </Text>
  );
}
