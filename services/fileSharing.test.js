import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName, bytes = Uint8Array.of(1, 2, 3)) {
  await fileSharing.shareFile({ fileName, mimeType: 'text/csv', bytes });
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares a file that holds the bytes', async () => {
  const file = await shareFile('ride.csv', Uint8Array.of(7, 8));

  expect([...(await file.bytes())]).toEqual([7, 8]);
});

it('deletes the previous export', async () => {
  const previousFile = await shareFile('first.csv');

  await shareFile('second.csv');

  expect(previousFile.exists).toBe(false);
});

it('replaces path separators in fileName', async () => {
  const file = await shareFile('HIIT 30/30.csv');

  expect(file.uri).toMatch(/\/exports\/HIIT-30-30\.csv$/);
});
