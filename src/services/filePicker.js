import * as RNFS from '@dr.pogodin/react-native-fs';
import {errorCodes, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import NativeContentResolverAndroid from '../../specs/NativeContentResolverAndroid';
import {awaitWrite} from './fileErrors';
import {getFilePath, isFileUri} from './fileUri';

// Declared in Info.plist. Android has no MIME type for the extension, so it offers every file.
const IOS_BUNDLE_TYPE = 'app.adduce.bundle';

async function pickFiles(options) {
  try {
    // The default mode copies the file on iOS, before the app can check the free space.
    const files = await pick({...options, mode: 'open'});
    return files.map(({uri, name, size}) => ({
      uri,
      name: name ?? '',
      size: size ?? null,
    }));
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

export function createFilePicker({fileSystem}) {
  return {
    async pickBundleFile() {
      const type = Platform.OS === 'ios' ? IOS_BUNDLE_TYPE : types.allFiles;
      return (await pickFiles({type}))[0] ?? null;
    },
    pickPdfFiles: () => pickFiles({type: types.pdf, allowMultiSelection: true}),
    async describeFile(uri) {
      if (!isFileUri(uri)) {
        return {uri, ...(await NativeContentResolverAndroid.describeFile(uri))};
      }
      const path = getFilePath(uri);
      return {
        uri,
        name: path.split('/').at(-1),
        size: await fileSystem.getFileSize(path),
      };
    },
    async copyFile({uri, size}, destinationPath) {
      // iOS does not overwrite. react-native-fs reads content URIs but does not decode file URIs.
      await fileSystem.remove(destinationPath);
      const source = isFileUri(uri) ? getFilePath(uri) : uri;
      await awaitWrite(RNFS.copyFile(source, destinationPath), size ?? 0);
    },
  };
}
