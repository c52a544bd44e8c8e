import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Wallet from 'lucide-react-native/icons/wallet';
import { useSelector } from 'react-redux';
import { AddressRow } from '../../components/AddressRow';
import { ContactsArt } from '../../components/art/ContactsArt';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { Routes } from '../../navigation/routes';
import { selectContacts } from '../../slices/contactsSlice';
import { selectActiveWallet, selectWallets } from '../../slices/walletsSlice';

/** Picks a recipient from the user's other wallets and the address book. */
export function RecipientSheet({ isVisible, onSelect, onClose }) {
  const navigation = useNavigation();
  const activeWallet = useSelector(selectActiveWallet);
  const otherWallets = useSelector(selectWallets).filter(wallet => wallet !== activeWallet && !wallet.needsRestore);
  const recipients = [...otherWallets, ...useSelector(selectContacts)];
  const isEmpty = recipients.length === 0;

  function openAddressBook() {
    onClose();
    navigation.navigate(Routes.ADDRESS_BOOK);
  }

  function renderRecipient({ item }) {
    const walletProps = otherWallets.includes(item) && { icon: Wallet, right: <Badge label="My wallet" /> };
    return (
      <AddressRow address={item.address} name={item.name} onPress={() => onSelect(item.address)} {...walletProps} />
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Address book"
      isScrollable={isEmpty}
      onClose={onClose}
      footer={
        <Button
          label={isEmpty ? 'Add an address' : 'Edit address book'}
          variant="secondary"
          onPress={openAddressBook}
        />
      }
    >
      {isEmpty ? (
        <StateView
          art={<ContactsArt />}
          title="No saved addresses"
          message="Addresses that you save and your other wallets show here."
        />
      ) : (
        <FlashList data={recipients} keyExtractor={item => item.id ?? item.address} renderItem={renderRecipient} />
      )}
    </Sheet>
  );
}
