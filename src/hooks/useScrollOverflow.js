import { useState } from 'react';

/** Measures whether the content of the ScrollView that receives `scrollViewProps` is taller than the view. */
export function useScrollOverflow() {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    // The two heights are rounded separately.
    isOverflowing: contentHeight - viewHeight > 1,
    scrollViewProps: {
      onLayout: event => setViewHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
