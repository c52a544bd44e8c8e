import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { AddressRow } from '../../../components/AddressRow';
import { ContactsArt } from '../../../components/art/ContactsArt';
import { Button } from '../../../components/Button';
import { ContactSheet } from '../../../components/ContactSheet';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StateView } from '../../../components/StateView';
import { selectContacts } from '../../../slices/contactsSlice';

export function AddressBookScreen() {
  const contacts = useSelector(selectContacts);
  const [editedContact, setEditedContact] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isEmpty = contacts.length === 0;
  const addAction = { label: 'Add address', onPress: () => openSheet(null) };

  function openSheet(contact) {
    setEditedContact(contact);
    setIsSheetVisible(true);
  }

  function renderContact({ item }) {
    return (
      <AddressRow
        {...item}
        right={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
        onPress={() => openSheet(item)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Address book" />}
      footer={!isEmpty && <Button {...addAction} />}
      isScrollable={false}
    >
      {isEmpty ? (
        <StateView
          art={<ContactsArt />}
          title="No saved addresses"
          message="Name the addresses you send to. They stay on this phone."
          action={addAction}
        />
      ) : (
        <FlashList
          data={contacts}
          keyExtractor={contact => contact.address}
          renderItem={renderContact}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      <ContactSheet isVisible={isSheetVisible} contact={editedContact} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
