import { createSlice } from '@reduxjs/toolkit';
import { wipeStarted } from './lockSlice';

/** The address book: `{ address, name }`, sorted by name. It never leaves the device. */
export const contactsSlice = createSlice({
  name: 'contacts',
  initialState: { items: [] },
  reducers: {
    contactSaved(state, { payload: { address, name } }) {
      const otherContacts = state.items.filter(contact => contact.address !== address);
      state.items = [...otherContacts, { address, name }].sort((first, second) =>
        first.name.localeCompare(second.name),
      );
    },
    contactRemoved(state, { payload: address }) {
      state.items = state.items.filter(contact => contact.address !== address);
    },
  },
  extraReducers: builder => {
    builder.addCase(wipeStarted, state => {
      state.items = [];
    });
  },
  selectors: {
    selectContacts: state => state.items,
  },
});

export const { contactSaved, contactRemoved } = contactsSlice.actions;
export const { selectContacts } = contactsSlice.selectors;
