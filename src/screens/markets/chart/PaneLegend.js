import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { formatPaneValue } from './axisLabels';
import { AxisText } from './AxisText';

// Gold has too little contrast for text.
const getTextColor = lineColor => (lineColor === 'accent' ? 'accentText' : lineColor);

/** The parameters of the pane's indicators, and their values in the slot at `index`. */
export function PaneLegend({ pane, index, lastPrice }) {
  return (
    <View style={styles.legends}>
      {pane.legends.map(({ title, lines }) => (
        <View key={title} style={styles.legend}>
          <AxisText>{title}</AxisText>
          {lines.map(({ color, values }, lineIndex) => (
            <AxisText key={lineIndex} color={getTextColor(color)} weight="medium">
              {formatPaneValue(pane.id, values[index], { lastPrice })}
            </AxisText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legends: { position: 'absolute', top: spacing.xs, left: spacing.lg },
  legend: { flexDirection: 'row', gap: 6 },
});
