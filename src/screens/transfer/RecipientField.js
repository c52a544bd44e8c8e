import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AddressField } from '../../components/AddressField';
import { FieldLabel } from '../../components/FieldLabel';
import { IconButton } from '../../components/IconButton';
import { TextLink } from '../../components/TextLink';
import { Routes } from '../../navigation/routes';
import { selectAddressNames } from '../../slices/recipientSelectors';
import { spacing } from '../../theme/metrics';
import { RecipientSheet } from './RecipientSheet';

const PARTIAL_ADDRESS_PATTERN = /^0(x[0-9a-fA-F]{0,39})?$/;

export function RecipientField({ value, recipient, error, onChangeText }) {
  const navigation = useNavigation();
  const name = useSelector(state => selectAddressNames(state).get(recipient));
  const [isFocused, setIsFocused] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isStillTyping = isFocused && PARTIAL_ADDRESS_PATTERN.test(value);

  function selectAddress(address) {
    onChangeText(address);
    setIsSheetVisible(false);
  }

  return (
    <View>
      <View style={styles.labelRow}>
        <FieldLabel>To</FieldLabel>
        <TextLink label="Address book" onPress={() => setIsSheetVisible(true)} />
      </View>
      <AddressField
        aria-label="Recipient address"
        value={value}
        error={isStillTyping ? null : error}
        hint={name && `Sending to ${name}`}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        right={
          <IconButton
            icon={ScanLine}
            label="Scan a QR code"
            onPress={() => navigation.navigate(Routes.SCANNER)}
            style={styles.scanButton}
          />
        }
      />
      <RecipientSheet isVisible={isSheetVisible} onSelect={selectAddress} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
  scanButton: { marginHorizontal: -10 },
});
