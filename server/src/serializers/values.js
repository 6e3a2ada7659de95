export function serializeTimestamp(date) {
  return date?.toISOString() ?? null;
}

export function serializePhotoUrl(photoKey, publicUrl) {
  return photoKey ? `${publicUrl}/photos/${photoKey}` : null;
}
