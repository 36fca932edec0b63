import {createCitationContent} from 'domain/citation';
import {useServices} from 'hooks/useServices';
import styles from './styles';

/** A long press on `children` drags the citation of `page` into another app. */
export function CitationDragSource({exhibit, page, style, children}) {
  const {CitationDragView} = useServices();
  const {text, html, url} = createCitationContent(exhibit, page);
  return (
    <CitationDragView
      html={html}
      style={[styles.dragSource, style]}
      text={text}
      url={url}>
      {children}
    </CitationDragView>
  );
}
