/** @param onCopy Called with `{text, html?}`, to pass it to the system's clipboard. */
export function createFakeClipboard({onCopy}) {
  const copiedItems = [];
  async function copyItem(item) {
    copiedItems.push(item);
    await onCopy?.(item);
  }
  return {
    copyText: text => copyItem({text}),
    copyRichText: ({text, html}) => copyItem({text, html}),

    copiedItems,
  };
}

/** @param onShare Called with `{path, mimeType, bytes}`, in place of the share sheet. */
export function createFakeShare({driver, onShare}) {
  const sharedFiles = [];
  return {
    async shareFile({path, mimeType}) {
      if (!path.startsWith(`${driver.cacheDirectory}/`)) {
        throw new Error(`path must be under cacheDirectory, got ${path}`);
      }
      const file = {path, mimeType, bytes: await driver.readFile(path)};
      sharedFiles.push(file);
      await onShare?.(file);
    },

    /** `{path, mimeType, bytes}` of every file, as it was when shared. */
    sharedFiles,
  };
}
