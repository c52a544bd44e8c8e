import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Copies a shared value that holds a primitive into React state, for the text that depends on it. */
export function useMirroredValue(sharedValue, initialValue) {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(
    () => sharedValue.get(),
    (currentValue, previousValue) => {
      if (currentValue !== previousValue) scheduleOnRN(setValue, currentValue);
    },
  );
  return value;
}
