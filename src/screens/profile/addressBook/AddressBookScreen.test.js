import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/render';
import { createTestServices } from '../../../../test/services';
import { RECIPIENT, USDC } from '../../../../test/transactions';
import { selectContacts } from '../../../slices/contactsSlice';
import { AddressBookScreen } from './AddressBookScreen';

const CONTACT = { address: `0x${'12'.repeat(20)}`, name: 'Savings' };

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices({ state: { contacts: { items: [CONTACT] } } });
  await renderScreen(AddressBookScreen, { services });
});

const getContacts = () => selectContacts(services.store.getState());

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function saveContact(name, address) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Address'), address);
  await pressButton('Save');
}

test('adds a contact with a trimmed name and a checksummed address', async () => {
  await pressButton('Add address');
  await saveContact('  Cold   storage ', RECIPIENT.toLowerCase());

  expect(getContacts()).toEqual([{ address: RECIPIENT, name: 'Cold storage' }, CONTACT]);
});

test.each([
  ['an address that is already saved', CONTACT.address, /already saved as “Savings”/],
  ['a token contract', USDC.address, /token’s contract/],
])('refuses %s', async (_, address, expectedMessage) => {
  await pressButton('Add address');
  await saveContact('Exchange', address);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getContacts()).toEqual([CONTACT]);
});

test('replaces the address of an edited contact', async () => {
  await pressButton(/Savings/);
  await saveContact('Savings', RECIPIENT);

  expect(getContacts()).toEqual([{ address: RECIPIENT, name: 'Savings' }]);
});

test('deletes a contact after confirmation', async () => {
  await pressButton(/Savings/);
  await pressButton('Delete');
  await pressButton('Delete address');

  expect(getContacts()).toEqual([]);
});
