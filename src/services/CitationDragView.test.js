import {render, screen} from '@testing-library/react-native';
import {CitationDragView} from './CitationDragView';

jest.mock('../../specs/CitationDragViewNativeComponent', () => 'DragView');

test('declares the charset of dragged HTML', () => {
  render(<CitationDragView html="<b>é</b>" text="é" url="app://matter/1" />);

  expect(screen.root.props.html).toBe('<meta charset="utf-8"><b>é</b>');
});
