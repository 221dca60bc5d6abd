import { Platform } from 'react-native';

import { disk } from '@test/doubles/expo-file-system';
import { system } from '@test/doubles/system';

import { writeFile } from './file-streams';
import { files } from './files';

const FULL = new Error('This device’s storage is full. Free some space, then try again.');

test.each([1, 2])('a full disk is named in plain words, and no file is left, when write %i fails', async (failing) => {
  disk.failsWrite = (count) => count === failing;
  await expect(writeFile('scratch', 'part', (write) => write(Uint8Array.of(1)))).rejects.toEqual(FULL);
  expect([disk.files.size, disk.openHandles]).toEqual([0, 0]);
});

test('no copy of a picked file outlasts its reading', async () => {
  system.fileToPick = Uint8Array.of(1, 2, 3);
  const file = await files.pick();
  expect(await file.read(1, 5)).toEqual(Uint8Array.of(2, 3));
  file.close();
  expect([...disk.files.keys()]).toEqual([]);
});

if (Platform.OS === 'android') {
  test('a picked file whose copy does not fit is refused, and the part that fitted is removed', async () => {
    system.fileToPick = new Uint8Array(100);
    disk.freeBytes = 50;
    await expect(files.pick()).rejects.toEqual(FULL);
    expect([...disk.files.keys()]).toEqual([]);
  });
}
