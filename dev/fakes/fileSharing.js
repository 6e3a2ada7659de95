import { Platform } from 'react-native';

const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile({ fileName, mimeType, bytes }) {
  const link = globalThis.document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export function createFakeFileSharing() {
  const fileSharing = {
    async shareFile(file) {
      fileSharing.lastFile = file;
      if (Platform.OS === 'web') downloadFile(file);
    },
    async deleteSharedFiles() {
      fileSharing.lastFile = null;
    },

    lastFile: null,
  };
  return fileSharing;
}
