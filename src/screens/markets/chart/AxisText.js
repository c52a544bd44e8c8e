import { Text } from '../../../components/Text';

/** Text inside the plot, whose space is fixed. The legend above the chart follows the user's font scale instead. */
export function AxisText({ color = 'textSecondary', ...textProps }) {
  return <Text variant="tabLabel" color={color} isTabular numberOfLines={1} allowFontScaling={false} {...textProps} />;
}
