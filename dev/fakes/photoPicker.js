import samplePhoto from './samplePhoto.json';

export function createFakePhotoPicker() {
  let isCancelled = false;
  return {
    async pickPhoto() {
      if (isCancelled) return null;
      return {
        previewUri: `data:image/jpeg;base64,${samplePhoto.base64}`,
        bytes: Uint8Array.from(atob(samplePhoto.base64), (character) => character.charCodeAt(0)),
      };
    },

    setCancelled(nextIsCancelled) {
      isCancelled = nextIsCancelled;
    },
  };
}
