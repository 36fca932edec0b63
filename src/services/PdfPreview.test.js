import {render, screen} from '@testing-library/react-native';
import {PdfPreview} from './PdfPreview';

jest.mock('react-native-pdf', () => 'Pdf');

test('encodes the path, which the library decodes', () => {
  render(<PdfPreview path="/cache/100% final.pdf" />);

  expect(screen.root.props.source).toEqual({
    uri: 'file:///cache/100%25%20final.pdf',
  });
});
