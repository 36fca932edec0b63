import Pdf from 'react-native-pdf';
import {getFileUri} from './fileUri';

export function PdfPreview({path, style, onError}) {
  return (
    <Pdf
      singlePage
      source={{uri: getFileUri(path)}}
      style={style}
      onError={onError}
    />
  );
}
