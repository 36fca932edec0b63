import NativeCitationDragView from '../../specs/CitationDragViewNativeComponent';
import {addCharset} from './htmlCharset';

export function CitationDragView({html, ...props}) {
  return <NativeCitationDragView {...props} html={addCharset(html)} />;
}
