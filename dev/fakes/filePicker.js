import {getFilePath, getFileUri} from 'services/fileUri';

/** Names a file as Android does: the app can copy it, but has no path for it. */
export const getContentUri = path =>
  getFileUri(path).replace(/^file:/, 'content:');

const getSourcePath = uri => getFilePath(uri.replace(/^content:/, 'file:'));

/**
 * @param showPicker `{accept, multiple}` → paths. It is called when no selection is queued; the
 *   default is a user who cancels.
 */
export function createFakeFilePicker({
  driver,
  fileSystem,
  showPicker = () => [],
}) {
  const queuedSelections = [];

  async function describeFile(uri) {
    const path = getSourcePath(uri);
    return {
      uri,
      name: path.split('/').at(-1),
      size: await driver.getFileSize(path),
    };
  }

  async function pickFiles(options) {
    const paths = queuedSelections.shift() ?? (await showPicker(options));
    return Promise.all(paths.map(path => describeFile(getFileUri(path))));
  }

  return {
    describeFile,
    pickBundleFile: async () =>
      (await pickFiles({accept: '.adduce', multiple: false}))[0] ?? null,
    pickPdfFiles: () => pickFiles({accept: '.pdf', multiple: true}),
    async copyFile(file, destinationPath) {
      const sourcePath = getSourcePath(file.uri);
      fileSystem.allocateSpace(await driver.getFileSize(sourcePath));
      await driver.copyFile(sourcePath, destinationPath);
    },

    /** The next pick returns the files at `paths`; with no path, the user cancels. */
    queueSelection(...paths) {
      queuedSelections.push(paths);
    },
  };
}
