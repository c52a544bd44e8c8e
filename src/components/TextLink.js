import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextLink({ label, color = 'accentText', ...touchableProps }) {
  return (
    <Touchable hitSlop={13} {...touchableProps}>
      <Text variant="secondary" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
