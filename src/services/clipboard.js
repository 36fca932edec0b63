import Clipboard from '@react-native-clipboard/clipboard';
import NativeRichClipboard from '../../specs/NativeRichClipboard';
import {addCharset} from './htmlCharset';

export function createClipboard() {
  return {
    copyText: async text => Clipboard.setString(text),
    copyRichText: ({text, html}) =>
      NativeRichClipboard.copyRichText(text, addCharset(html)),
  };
}
