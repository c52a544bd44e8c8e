import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AddressRow } from '../../components/AddressRow';
import { FieldLabel } from '../../components/FieldLabel';
import { Text } from '../../components/Text';
import { selectAddressNames, selectRecentRecipients } from '../../slices/recipientSelectors';
import { spacing } from '../../theme/metrics';
import { formatRelativeTime } from '../../utils/dates';

const MAX_ROW_COUNT = 3;

export function RecentRecipients({ onSelect }) {
  const recipients = useSelector(selectRecentRecipients).slice(0, MAX_ROW_COUNT);
  const names = useSelector(selectAddressNames);
  if (recipients.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <FieldLabel>Recent</FieldLabel>
      {recipients.map(({ address, sentAt }) => (
        <AddressRow
          key={address}
          address={address}
          name={names.get(address)}
          isInset={false}
          onPress={() => onSelect(address)}
          right={
            <Text variant="secondary" color="textSecondary">
              {formatRelativeTime(sentAt)}
            </Text>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
});
