import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ScreenBody } from './ScreenBody';

/** A full screen, clear of the system bars and the keyboard. With `hasTabBar`, the tab bar supplies the bottom inset. */
export function Screen({ header, footer, isScrollable = true, hasTabBar = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScreenBody footer={footer} isScrollable={isScrollable}>
          {children}
        </ScreenBody>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
