import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Android's SQLite cursor cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 500_000;
const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

const database = createAsyncStorage('koban');

function splitIntoChunks(text) {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [text];
  }
  const endIndex = LOW_SURROGATE_PATTERN.test(text[MAX_CHUNK_LENGTH]) ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [text.slice(0, endIndex), ...splitIntoChunks(text.slice(endIndex))];
}

function getChunkKey(key, index) {
  return `${key}#${index}`;
}

async function listChunkKeys(key) {
  const allKeys = await database.getAllKeys();
  const chunkCount = allKeys.filter(storedKey => storedKey.startsWith(`${key}#`)).length;
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
}

/** AsyncStorage for values of any size. */
export const storage = {
  async getItem(key) {
    const chunkKeys = await listChunkKeys(key);
    if (chunkKeys.length === 0) {
      return null;
    }
    const chunks = await database.getMany(chunkKeys);
    return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
  },

  // Surplus chunks of a longer value are emptied in the same batch, so that the write is a single operation.
  async setItem(key, value) {
    const emptiedEntries = (await listChunkKeys(key)).map(chunkKey => [chunkKey, '']);
    const entries = splitIntoChunks(value).map((chunk, index) => [getChunkKey(key, index), chunk]);
    await database.setMany(Object.fromEntries([...emptiedEntries, ...entries]));
  },

  async removeItem(key) {
    await database.removeMany(await listChunkKeys(key));
  },
};
