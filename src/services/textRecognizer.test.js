import TextRecognition from '@react-native-ml-kit/text-recognition';
import {Platform} from 'react-native';
import NativeTextRecognizerIOS from '../../specs/NativeTextRecognizerIOS';
import {createTextRecognizer} from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));
jest.mock('../../specs/NativeTextRecognizerIOS', () => ({
  recognizeWords: jest.fn(),
}));

const FRAME = {left: 100, top: 200, width: 50, height: 20};

function recognizeOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createTextRecognizer().recognizeWords('/page.jpg', {
    width: 1000,
    height: 2000,
  });
}

/** Each argument is a block of one line with those elements. */
function setMlKitResult(...lines) {
  TextRecognition.recognize.mockResolvedValue({
    blocks: lines.map(elements => ({lines: [{elements}]})),
  });
}

test('converts the pixel frames of ML Kit to fractions of the image', async () => {
  setMlKitResult([{text: 'Vessel', frame: FRAME}]);

  expect(await recognizeOn('android')).toEqual([
    {text: 'Vessel', lineIndex: 0, x: 0.1, y: 0.1, width: 0.05, height: 0.01},
  ]);
});

test('numbers lines across the blocks of ML Kit', async () => {
  setMlKitResult(
    [{text: 'Sea', frame: FRAME}],
    [{text: 'trials', frame: FRAME}],
  );

  expect(await recognizeOn('android')).toMatchObject([
    {lineIndex: 0},
    {lineIndex: 1},
  ]);
});

test('omits an ML Kit element without a frame', async () => {
  setMlKitResult([{text: 'Vessel'}]);

  expect(await recognizeOn('android')).toEqual([]);
});

test('uses Apple Vision on iOS', async () => {
  await recognizeOn('ios');

  expect(NativeTextRecognizerIOS.recognizeWords).toHaveBeenCalledWith(
    '/page.jpg',
  );
});
