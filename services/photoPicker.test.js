import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const savedFile = new File(Paths.cache, 'photo.jpg');
const saveAsync = jest.fn(async () => ({ uri: savedFile.uri }));
const context = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({ saveAsync }),
};

function pickPhoto(size) {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.heic', ...size }],
  });
  return photoPicker.pickPhoto();
}

beforeAll(() => {
  ImageManipulator.manipulate.mockReturnValue(context);
  savedFile.create();
  savedFile.write(Uint8Array.of(0xff, 0xd8));
});

it('returns null when the member cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

it('returns the bytes of a JPEG copy', async () => {
  const photo = await pickPhoto({ width: 800, height: 800 });

  expect(saveAsync.mock.lastCall[0].format).toBe('jpeg');
  expect([...photo.bytes]).toEqual([0xff, 0xd8]);
});

it('crops the centre square', async () => {
  await pickPhoto({ width: 4000, height: 3000 });

  expect(context.crop).toHaveBeenLastCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
});

it.each([
  [3000, 1024],
  [600, 600],
])('resizes a side of %i px to %i px', async (side, expectedSide) => {
  await pickPhoto({ width: side, height: side });

  expect(context.resize).toHaveBeenLastCalledWith({ width: expectedSide, height: expectedSide });
});
