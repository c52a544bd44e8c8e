import { AppError } from '../utils/errors';

const FORMAT_VERSION = 1;
const ITEM_KEY_PATTERN = /^koban\.vault\.(.+)\.(\d+)$/;

/**
 * Named JSON records in the keychain. The iOS keychain overwrites an item by deleting it first, so no item is ever
 * overwritten: each write creates `koban.vault.<name>.<revision>`, and the highest revision is the record.
 */
export function createRecordStore(secureStorage) {
  /** Returns `[{ key, name, revision }]` in ascending order of revision. */
  async function listItems() {
    const keys = await secureStorage.getAllKeys();
    return keys
      .map(key => key.match(ITEM_KEY_PATTERN))
      .filter(Boolean)
      .map(([key, name, revision]) => ({ key, name, revision: Number(revision) }))
      .sort((first, second) => first.revision - second.revision);
  }

  async function listRevisions(name) {
    const items = await listItems();
    return items.filter(item => item.name === name);
  }

  // Oldest first, so that an interruption never leaves an outdated revision as the highest.
  async function removeItems(items) {
    for (const { key } of items) {
      await secureStorage.removeItem(key);
    }
  }

  async function listNames() {
    const items = await listItems();
    return [...new Set(items.map(item => item.name))];
  }

  /** Resolves to the record's fields, or to null if it does not exist. A keychain failure rejects. */
  async function readRecord(name) {
    const latestItem = (await listRevisions(name)).at(-1);
    if (!latestItem) {
      return null;
    }
    const text = await secureStorage.getItem(latestItem.key);
    if (text === null) {
      throw new Error('A listed keychain item has no value');
    }
    const { version, ...fields } = JSON.parse(text);
    if (version !== FORMAT_VERSION) {
      throw new AppError('unsupported_vault', 'Your wallets were saved by a newer Koban. Update the app to open them.');
    }
    return fields;
  }

  async function writeRecord(name, fields) {
    const previousItems = await listRevisions(name);
    const revision = (previousItems.at(-1)?.revision ?? 0) + 1;
    const key = `koban.vault.${name}.${revision}`;
    const text = JSON.stringify({ version: FORMAT_VERSION, ...fields });

    // A locked iPhone may omit items from the listing, and the write below would then replace one.
    if ((await secureStorage.getItem(key)) !== null) {
      throw new Error(`Revision ${revision} exists but is missing from the keychain's listing`);
    }
    try {
      await secureStorage.setItem(key, text);
      if ((await secureStorage.getItem(key)) !== text) {
        throw new Error('The keychain returned a value other than the one written');
      }
    } catch (error) {
      await secureStorage.removeItem(key);
      throw error;
    }
    // The new revision is in effect, so a failure here must not report the write as failed. The next write retries.
    await Promise.allSettled([removeItems(previousItems)]);
  }

  async function removeRecord(name) {
    await removeItems(await listRevisions(name));
  }

  return { listNames, readRecord, writeRecord, removeRecord };
}
