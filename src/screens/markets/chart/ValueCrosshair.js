import { useDerivedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectCurrency } from '../../../slices/settingsSlice';
import { formatPaneValue } from './axisLabels';
import { HorizontalRule } from './HorizontalRule';
import { getValue } from './scales';
import { Tag } from './Tag';
import { useMirroredValue } from './useMirroredValue';

/** The crosshair's horizontal line and its value, while the pointer is in `pane`. */
export function ValueCrosshair({ pane: { id, top, height }, plot: { pointer, width, lastPrice }, yScale }) {
  const currency = useSelector(selectCurrency);
  const y = useDerivedValue(() => (pointer.get()?.y ?? -1) - top);
  const pointerValue = useDerivedValue(() =>
    y.get() >= 0 && y.get() < height ? getValue(yScale.get(), y.get()) : null,
  );
  const value = useMirroredValue(pointerValue, null);
  if (value === null) return null;

  return (
    <HorizontalRule y={y} paneHeight={height} plotWidth={width} color="textSecondary" isPinned>
      <Tag color="ink" background="accent" style={{ marginLeft: width }}>
        {formatPaneValue(id, value, { lastPrice, currency })}
      </Tag>
    </HorizontalRule>
  );
}
