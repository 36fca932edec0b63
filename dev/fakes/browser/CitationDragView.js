import {useEffect, useRef} from 'react';
import {View} from 'react-native';

export function CitationDragView({text, html, url, style, children}) {
  const viewRef = useRef(null);

  useEffect(() => {
    viewRef.current.draggable = true;
    viewRef.current.ondragstart = ({dataTransfer}) => {
      dataTransfer.setData('text/plain', text);
      dataTransfer.setData('text/html', html);
      dataTransfer.setData('text/uri-list', url);
    };
  }, [text, html, url]);

  return (
    <View ref={viewRef} style={style} testID="citation-drag-view">
      {children}
    </View>
  );
}
