import NativeRichClipboard from '../../specs/NativeRichClipboard';
import {createClipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('../../specs/NativeRichClipboard', () => ({copyRichText: jest.fn()}));

test('declares the charset of copied HTML', async () => {
  await createClipboard().copyRichText({text: 'é', html: '<b>é</b>'});

  expect(NativeRichClipboard.copyRichText).toHaveBeenCalledWith(
    'é',
    '<meta charset="utf-8"><b>é</b>',
  );
});
