import { TransitionPresets } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const STACK_OPTIONS = { ...TransitionPresets.SlideFromRightIOS, headerShown: false, cardStyle: { flex: 1 } };

/** The `screenOptions` of every stack navigator. */
export function useStackOptions() {
  return useReducedMotion() ? { ...STACK_OPTIONS, animation: 'none' } : STACK_OPTIONS;
}
