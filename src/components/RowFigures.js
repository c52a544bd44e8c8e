import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** The two right-aligned figures of a list row. */
export function RowFigures({ primary, secondary, primaryColor = 'text', secondaryColor = 'textSecondary' }) {
  return (
    <View style={styles.figures}>
      <Text variant="rowTitle" color={primaryColor} isTabular numberOfLines={1}>
        {primary}
      </Text>
      {Boolean(secondary) && (
        <Text variant="secondary" color={secondaryColor} isTabular numberOfLines={1}>
          {secondary}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '55%', alignItems: 'flex-end', gap: 1 },
});
