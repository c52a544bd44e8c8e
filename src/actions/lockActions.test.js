import { createTestServices } from '../../test/services';
import { addTestWallet, TEST_ADDRESS } from '../../test/wallet';
import { selectContacts } from '../slices/contactsSlice';
import { wipeVault } from './lockActions';

test('a wipe that is interrupted while it erases the keys has already cleared the address book', async () => {
  const services = createTestServices({ state: { contacts: { items: [{ name: 'Savings', address: TEST_ADDRESS }] } } });
  await addTestWallet(services);
  await services.persistence.save();
  services.platform.secureStorage.removeItem.mockRejectedValue(new Error('process killed'));

  await expect(services.store.dispatch(wipeVault())).rejects.toThrow('process killed');

  const { store, persistence } = createTestServices({ platform: services.platform });
  await persistence.restore();
  expect(selectContacts(store.getState())).toEqual([]);
});
