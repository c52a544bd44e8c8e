import { memo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { HorizontalRule } from './HorizontalRule';
import { getY } from './scales';
import { Tag } from './Tag';

const VARIANTS = {
  tick: {
    rule: { color: 'surfaceStrong' },
    tag: { color: 'textSecondary', background: 'transparent', weight: 'regular' },
  },
  lastPrice: {
    rule: { color: 'textSecondary', dashPattern: '2 3', isPinned: true },
    tag: { color: 'background', background: 'text' },
  },
};

/** A line at `value` with its label on the value axis. */
export const ValueLine = memo(function ValueLine({ variant, value, label, yScale, paneHeight, plotWidth }) {
  const { rule, tag } = VARIANTS[variant];
  const y = useDerivedValue(() => getY(yScale.get(), value));
  return (
    <HorizontalRule y={y} paneHeight={paneHeight} plotWidth={plotWidth} {...rule}>
      <Tag style={{ marginLeft: plotWidth }} {...tag}>
        {label}
      </Tag>
    </HorizontalRule>
  );
});
