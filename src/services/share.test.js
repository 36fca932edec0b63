import Share from 'react-native-share';
import {createShare} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('opens the share sheet with a file URL, and with cancelling allowed', async () => {
  await createShare().shareFile({
    path: '/cache/Exhibit C-41 p3.pdf',
    mimeType: 'application/pdf',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Exhibit%20C-41%20p3.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});
