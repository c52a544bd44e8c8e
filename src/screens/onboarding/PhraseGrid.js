import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';

/** Shows the numbered words of `phrase` down two columns, with a warning to keep them private. */
export function PhraseGrid({ phrase }) {
  const styles = useStyles();
  useCaptureBlock();
  const cells = phrase.split(' ').map((word, index) => ({ word, position: index + 1 }));
  const rowCount = Math.ceil(cells.length / 2);

  return (
    <>
      <View style={styles.grid}>
        {[cells.slice(0, rowCount), cells.slice(rowCount)].map((column, columnIndex) => (
          <View key={columnIndex} role="list" style={styles.column}>
            {column.map(({ word, position }) => (
              <View key={position} accessible role="listitem" aria-label={`${position}. ${word}`} style={styles.cell}>
                <Text variant="secondary" color="textSecondary" isTabular style={styles.position}>
                  {position}
                </Text>
                <Text variant="rowTitle">{word}</Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      <Notice icon={EyeOff}>
        Anyone who sees these words can take your funds. Koban will never ask you to share them.
      </Notice>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  column: { flex: 1, gap: spacing.sm },
  cell: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  position: { minWidth: 18 },
}));
