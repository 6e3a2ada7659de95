import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.85;

/** The system's editor can return a non-square image, and HEIC, which the server does not read. */
async function saveSquareJpeg({ uri, width, height }) {
  const cropSide = Math.min(width, height);
  const outputSide = Math.min(cropSide, MAX_SIDE_PX);
  const image = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - cropSide) / 2),
      originY: Math.floor((height - cropSide) / 2),
      width: cropSide,
      height: cropSide,
    })
    .resize({ width: outputSide, height: outputSide })
    .renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

export const photoPicker = {
  /** Uses the system photo picker, which needs no permission. Resolves to null when cancelled. */
  async pickPhoto() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    if (result.canceled) return null;
    const { uri } = await saveSquareJpeg(result.assets[0]);
    return { previewUri: uri, bytes: await new File(uri).bytes() };
  },
};
