import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Text } from './Text';

export function Heading({ title, description, align }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      {Boolean(description) && (
        <Text variant="rowTitle" weight="regular" color="textSecondary" align={align}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.md },
});
