import { createServicesWithFakeApi, dispatchAndWait, signInTestUser } from '../../test/account';
import { TOKENS } from '../ethereum/catalog';
import { eventsReceived, syncRequested } from '../slices/connectionSlice';
import { selectWatchlist, watchlistReordered, watchlistToggled } from '../slices/watchlistSlice';
import { deleteAccount, signOut } from './accountActions';

const [FIRST, SECOND, THIRD] = TOKENS.map(token => token.address);

async function signInWithWatchlists({ local, stored = [] }) {
  const services = createServicesWithFakeApi({ state: { watchlist: { tokenAddresses: local } } });
  services.fakeApi.state.watchlist = stored;
  await signInTestUser(services);
  return services;
}

function expectWatchlists({ fakeApi, store }, expected) {
  expect({ local: selectWatchlist(store.getState()), stored: fakeApi.state.watchlist }).toEqual({
    local: expected,
    stored: expected,
  });
}

test('merges the guest’s list with the profile’s at the first sign-in', async () => {
  const services = await signInWithWatchlists({ local: [FIRST], stored: [SECOND] });

  expectWatchlists(services, [FIRST, SECOND]);
});

test('uploads a new order', async () => {
  const services = await signInWithWatchlists({ local: [FIRST, SECOND] });

  await dispatchAndWait(services, watchlistReordered([SECOND, FIRST]));

  expectWatchlists(services, [SECOND, FIRST]);
});

test('downloads another device’s edit on a watchlist event', async () => {
  const services = await signInWithWatchlists({ local: [FIRST, SECOND] });
  services.fakeApi.state.watchlist = [SECOND];

  await dispatchAndWait(services, eventsReceived([{ type: 'watchlist' }]));

  expectWatchlists(services, [SECOND]);
});

test('keeps an offline edit without restoring a token that another device removed', async () => {
  const services = await signInWithWatchlists({ local: [FIRST, SECOND] });
  services.fakeApi.isOffline = true;
  await dispatchAndWait(services, watchlistToggled(THIRD));
  services.fakeApi.state.watchlist = [SECOND];

  services.fakeApi.isOffline = false;
  await dispatchAndWait(services, syncRequested());

  expectWatchlists(services, [SECOND, THIRD]);
});

test('does not restore a token that was removed while its addition was uploading', async () => {
  const services = await signInWithWatchlists({ local: [FIRST] });

  services.store.dispatch(watchlistToggled(SECOND));
  await dispatchAndWait(services, watchlistToggled(SECOND));

  expectWatchlists(services, [FIRST]);
});

test('does not restore a token that was removed after the response to its addition was lost', async () => {
  const services = await signInWithWatchlists({ local: [FIRST] });
  services.fakeApi.isOffline = true;
  await dispatchAndWait(services, watchlistToggled(SECOND));
  services.fakeApi.state.watchlist = [FIRST, SECOND];

  services.fakeApi.isOffline = false;
  await dispatchAndWait(services, watchlistToggled(SECOND));

  expectWatchlists(services, [FIRST]);
});

test('does not restore a token that was removed while this device was signed out', async () => {
  const services = await signInWithWatchlists({ local: [FIRST, SECOND] });
  await services.store.dispatch(signOut());
  services.fakeApi.state.watchlist = [SECOND];

  await signInTestUser(services);

  expectWatchlists(services, [SECOND]);
});

test('keeps the list when a new profile signs in', async () => {
  const services = await signInWithWatchlists({ local: [FIRST] });
  await services.store.dispatch(deleteAccount());

  await signInTestUser(services);

  expectWatchlists(services, [FIRST]);
});
