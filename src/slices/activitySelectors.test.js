import { createTransactionFixture } from '../../test/transactions';
import { selectActivityEntry } from './activitySelectors';

test('a new transaction does not rebuild the entry of an earlier one', async () => {
  const { getState, submitSend } = await createTransactionFixture();
  const id = await submitSend();
  const entry = selectActivityEntry(getState(), { id });

  await submitSend();

  expect(selectActivityEntry(getState(), { id: entry.id })).toBe(entry);
});
