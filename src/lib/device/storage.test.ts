import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '@test/doubles/async-storage';

import { readValue, writeValue } from './storage';

test('a value that cannot be read is not taken for a missing one at the second try', async () => {
  await writeValue('damaged', '[1]');
  storage.damagedKeys.add('damaged');
  await expect(readValue('damaged')).rejects.toThrow();
  await expect(readValue('damaged')).rejects.toThrow();
  expect(await readValue('absent')).toBeNull();
});

test('a failed write rejects with its cause, not with the library’s list', async () => {
  const cause = new Error('Database Error');
  jest.spyOn(AsyncStorage, 'multiSet').mockRejectedValueOnce([cause]);
  await expect(writeValue('key', '[1]')).rejects.toBe(cause);
});
