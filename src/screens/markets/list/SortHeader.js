import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { CHANGE_PILL_WIDTH } from '../../../components/PriceChange';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';

const COLUMN_LABELS = { name: 'Name', price: 'Price', change24h: '24h' };
const HEADER_HEIGHT = 36;
const HIT_SLOP = (MIN_TOUCH_SIZE - HEADER_HEIGHT) / 2;

function describeColumnSort(sort, column) {
  if (sort?.column !== column) return { icon: ChevronsUpDown, color: 'textSecondary', labelSuffix: '' };
  if (sort.isAscending) return { icon: ArrowUp, color: 'text', labelSuffix: ', ascending' };
  return { icon: ArrowDown, color: 'text', labelSuffix: ', descending' };
}

export function SortHeader({ sort, onSelectColumn }) {
  return (
    <View style={styles.header}>
      {Object.entries(COLUMN_LABELS).map(([column, label]) => {
        const { icon, color, labelSuffix } = describeColumnSort(sort, column);
        return (
          <Touchable
            key={column}
            aria-label={`Sort by ${label}${labelSuffix}`}
            hitSlop={HIT_SLOP}
            style={[styles.column, styles[column]]}
            onPress={() => onSelectColumn(column)}
          >
            <Text variant="caption" color={color}>
              {label}
            </Text>
            <Icon icon={icon} size={12} color={color} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  column: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { marginRight: 'auto' },
  change24h: { minWidth: CHANGE_PILL_WIDTH, justifyContent: 'flex-end' },
});
