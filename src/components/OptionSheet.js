import { View } from 'react-native';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { SelectedMark } from './SelectedMark';
import { Sheet } from './Sheet';

export function OptionSheet({ isVisible, title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(option => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            isInset={false}
            left={option.icon && <IconCircle icon={option.icon} />}
            title={option.label}
            subtitle={option.description}
            right={option.value === value && <SelectedMark />}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
