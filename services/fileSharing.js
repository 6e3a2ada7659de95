import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    // On Android the receiving app can read the file after `shareAsync` resolves, so an export is
    // deleted by the next one, or when the system trims the cache.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();

    const file = new File(exportDirectory, fileName.replace(/[^\w.-]+/g, '-'));
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
