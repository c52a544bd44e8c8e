import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { spacing } from '../../../theme/metrics';
import { tones } from '../../../theme/tones';
import { formatPrice } from '../../../utils/format';
import { HorizontalRule } from './HorizontalRule';
import { getValue, getY } from './scales';
import { Tag } from './Tag';

/** Draws the levels inside the pane. Of those beyond each edge, the nearest stays at that edge with an arrow. */
export function LevelLines({ levels, labelYScale, ...lineProps }) {
  const ascendingLevels = [...levels].sort((left, right) => left.price - right.price);
  const isAbove = level => level.price > labelYScale.topValue;
  const isBelow = level => level.price < getValue(labelYScale, labelYScale.height);
  const nearestAbove = ascendingLevels.find(isAbove);
  const nearestBelow = ascendingLevels.filter(isBelow).at(-1);

  return (
    <>
      {nearestAbove && <LevelLine level={nearestAbove} icon={ArrowUp} {...lineProps} />}
      {nearestBelow && <LevelLine level={nearestBelow} icon={ArrowDown} {...lineProps} />}
      {ascendingLevels
        .filter(level => !isAbove(level) && !isBelow(level))
        .map(level => (
          <LevelLine key={level.id} level={level} {...lineProps} />
        ))}
    </>
  );
}

function LevelLine({ level: { label, price, tone }, icon, yScale, paneHeight, plotWidth }) {
  const { color, background } = tones[tone];
  const y = useDerivedValue(() => getY(yScale.get(), price));
  return (
    <HorizontalRule y={y} paneHeight={paneHeight} plotWidth={plotWidth} color={color} dashPattern="5 4" isPinned>
      <Tag color={color} background={background} icon={icon} style={icon ? styles.edgeTag : styles.lineTag}>
        {label} {formatPrice(price)}
      </Tag>
    </HorizontalRule>
  );
}

const styles = StyleSheet.create({
  // The left side is clear of the last price, and the right edge is clear of the legends.
  lineTag: { marginLeft: spacing.md },
  edgeTag: { marginLeft: 'auto', marginRight: spacing.sm },
});
