import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Button } from './Button';
import { Text } from './Text';

/** An empty, error or success state: art, one sentence and the next action. */
export function StateView({ art, title, message, action, children }) {
  return (
    <View style={styles.state}>
      {art}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children && <View style={styles.extra}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: spacing.lg },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 310 },
  action: { minWidth: 180, marginTop: 14, paddingHorizontal: spacing.xl },
  extra: { alignSelf: 'stretch', gap: spacing.md, marginTop: 14 },
});
