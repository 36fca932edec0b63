import TextRecognition from '@react-native-ml-kit/text-recognition';
import {Platform} from 'react-native';
import NativeTextRecognizerIOS from '../../specs/NativeTextRecognizerIOS';
import {getFileUri} from './fileUri';

async function recognizeWithMlKit(imagePath, imageSize) {
  const {blocks} = await TextRecognition.recognize(getFileUri(imagePath));
  return blocks
    .flatMap(block => block.lines)
    .flatMap((line, lineIndex) =>
      line.elements
        .filter(element => element.frame)
        .map(({text, frame}) => ({
          text,
          lineIndex,
          x: frame.left / imageSize.width,
          y: frame.top / imageSize.height,
          width: frame.width / imageSize.width,
          height: frame.height / imageSize.height,
        })),
    );
}

const recognizeWithVision = imagePath =>
  NativeTextRecognizerIOS.recognizeWords(imagePath);

export function createTextRecognizer() {
  return {
    recognizeWords:
      Platform.OS === 'ios' ? recognizeWithVision : recognizeWithMlKit,
  };
}
