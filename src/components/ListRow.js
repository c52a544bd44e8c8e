import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, spacing } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A two-line row. Pass `isInset={false}` when the parent already has horizontal padding. */
export function ListRow({
  left,
  title,
  subtitle,
  right,
  label,
  titleLineCount = 1,
  isInset = true,
  style,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container aria-label={label} style={[styles.row, isInset && styles.inset, style]} {...touchableProps}>
      {left}
      <View style={styles.lines}>
        <Text variant="rowTitle" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
  lines: { flex: 1, gap: 1, paddingVertical: spacing.sm },
});
