import Share from 'react-native-share';
import {getFileUri} from './fileUri';

export function createShare() {
  return {
    async shareFile({path, mimeType}) {
      await Share.open({
        url: getFileUri(path),
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
