/** Deletes an expo-file-system File or Directory; `delete` alone throws for a missing one. */
export function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export function ensureDirectory(directory) {
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}
