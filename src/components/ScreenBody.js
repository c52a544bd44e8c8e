import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { spacing } from '../theme/metrics';
import { Footer } from './Footer';

// The height below the caret of a field's frame and its error.
const FIELD_CLEARANCE = 48;

/** Content above a fixed footer. Pass `isScrollable={false}` when the content is a list that scrolls by itself. */
export function ScreenBody({ footer, isScrollable = true, children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();

  return (
    <View style={styles.body}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          {...scrollViewProps}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <Footer hasDivider={isOverflowing} onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
