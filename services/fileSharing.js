import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

async function deleteSharedFiles() {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
}

export const fileSharing = {
  deleteSharedFiles,

  async shareFile({ fileName, mimeType, bytes }) {
    // On Android the receiving app can read the file after `shareAsync` resolves, so an export is
    // deleted by the next one or at sign-out.
    await deleteSharedFiles();
    const exportDirectory = getExportDirectory();
    exportDirectory.create();

    const file = new File(exportDirectory, fileName.replace(/[^\w.-]+/g, '-'));
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
