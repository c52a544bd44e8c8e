import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { parseRecipient } from '../ethereum/recipient';
import { contactRemoved, contactSaved } from '../slices/contactsSlice';
import { selectAddressNames } from '../slices/recipientSelectors';
import { captureResult } from '../utils/captureResult';
import { AppError } from '../utils/errors';
import { parseWalletName } from '../wallet/walletName';
import { useServices } from './useServices';

/** Edits `contact`, or a new one if it is null. Each draft is kept until it is saved, so closing the form loses nothing. */
export function useContactForm(contact, initialAddress) {
  const dispatch = useDispatch();
  const { settlementAddress } = useServices().config;
  const addressNames = useSelector(selectAddressNames);
  const [drafts, setDrafts] = useState({});
  const draftKey = contact?.address ?? 'new';
  const draft = drafts[draftKey] ?? contact ?? { name: '', address: initialAddress };

  function setDraft(nextDraft) {
    setDrafts(current => ({ ...current, [draftKey]: nextDraft }));
  }

  function parseUnsavedAddress() {
    const address = parseRecipient(draft.address, settlementAddress);
    if (address !== contact?.address && addressNames.has(address)) {
      throw new AppError('duplicate_address', `This address is already saved as “${addressNames.get(address)}”.`);
    }
    return address;
  }

  /** Returns whether the draft was valid. */
  function saveContact() {
    const name = captureResult(() => parseWalletName(draft.name, []));
    const address = captureResult(parseUnsavedAddress);
    if (name.error || address.error) {
      setDraft({ ...draft, nameError: name.error?.message, addressError: address.error?.message });
      return false;
    }
    removeContact();
    dispatch(contactSaved({ name: name.value, address: address.value }));
    return true;
  }

  function removeContact() {
    setDraft(null);
    if (contact) {
      dispatch(contactRemoved(contact.address));
    }
  }

  return {
    ...draft,
    setName: name => setDraft({ ...draft, name, nameError: null }),
    setAddress: address => setDraft({ ...draft, address, addressError: null }),
    saveContact,
    removeContact,
  };
}
