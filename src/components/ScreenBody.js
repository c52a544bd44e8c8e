import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';

/** Content above a fixed footer. Pass `isScrollable={false}` when the content is a list that scrolls by itself. */
export function ScreenBody({ footer, isScrollable = true, children }) {
  return (
    <View style={styles.body}>
      {isScrollable ? (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
