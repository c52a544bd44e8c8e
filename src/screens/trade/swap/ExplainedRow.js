import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DetailRow } from '../../../components/DetailRow';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/metrics';

/** A DetailRow that shows or hides its `explanation` on a tap. */
export function ExplainedRow({ explanation, ...rowProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  useAnnouncement(isExpanded && explanation);

  return (
    <>
      <DetailRow {...rowProps} icon={Info} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && (
        <Text variant="caption" color="textSecondary" style={styles.explanation}>
          {explanation}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingRight: spacing.xl, paddingBottom: spacing.sm },
});
