import { useState } from 'react';
import { useContactForm } from '../hooks/useContactForm';
import { AddressField } from './AddressField';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { showToast } from './Toast';

/** Adds an address to the address book, or edits `contact`. */
export function ContactSheet({ isVisible, contact = null, initialAddress = '', onClose }) {
  const form = useContactForm(contact, initialAddress);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  function handleSave() {
    if (form.saveContact()) {
      onClose();
      showToast('Address saved');
    }
  }

  function handleDelete() {
    setIsDeleteDialogVisible(false);
    onClose();
    form.removeContact();
  }

  const footer = (
    <ButtonRow>
      {contact && <Button label="Delete" variant="danger" onPress={() => setIsDeleteDialogVisible(true)} />}
      <Button label="Save" onPress={handleSave} />
    </ButtonRow>
  );

  return (
    <>
      <Sheet isVisible={isVisible} title={contact ? 'Edit address' : 'New address'} footer={footer} onClose={onClose}>
        <TextField
          label="Name"
          placeholder="Whose address is it?"
          value={form.name}
          error={form.nameError}
          autoCapitalize="words"
          onChangeText={form.setName}
        />
        <AddressField label="Address" value={form.address} error={form.addressError} onChangeText={form.setAddress} />
      </Sheet>
      <ConfirmDialog
        isVisible={isDeleteDialogVisible}
        title={`Delete “${contact?.name}”?`}
        message="This only removes it from your address book."
        confirmLabel="Delete address"
        isDestructive
        onConfirm={handleDelete}
        onClose={() => setIsDeleteDialogVisible(false)}
      />
    </>
  );
}
