import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Touchable} from 'common/Touchable/Touchable';
import {PageBox} from 'components/PageView/PageBox';
import {usePageTap, useViewer} from 'components/Viewer/useViewer';
import {findTappedLink} from 'domain/citation/hitTest';
import {NavigationCause} from 'domain/navigationCause';
import {WHOLE_PAGE} from 'domain/viewport';
import strings from 'localization/strings';
import {
  selectHighlightedLabel,
  selectPageLinks,
} from 'store/citations/selectors';
import {selectExhibitsByLabel} from 'store/matter/selectors';
import {labelRequested} from 'store/viewer/slice';
import styles from './styles';

/** In PDF points, around the words of a link. */
const PADDING = 1.5;

function getFrame({x, y, width, height}, pageSize) {
  return {
    left: x * pageSize.width - PADDING,
    top: y * pageSize.height - PADDING,
    width: width * pageSize.width + 2 * PADDING,
    height: height * pageSize.height + 2 * PADDING,
  };
}

/** Touches go to the page's gesture. The first line is the element that a screen reader activates. */
function CitationLink({link, pageSize, onOpen}) {
  const isMissing = useSelector(
    state => !selectExhibitsByLabel(state).has(link.label),
  );
  const isHighlighted = useSelector(selectHighlightedLabel) === link.label;
  const getLabel = strings.citations[isMissing ? 'missingLink' : 'link'];
  const accessibilityProps = {
    'aria-label': getLabel(link),
    onAccessibilityTap: onOpen,
    onPress: onOpen,
    role: 'link',
  };
  return link.rects.map((rect, lineIndex) => {
    const Line = lineIndex === 0 ? Touchable : View;
    return (
      <Line
        key={lineIndex}
        style={[
          styles.link,
          isMissing && styles.missingLink,
          isHighlighted && styles.highlightedLink,
          getFrame(rect, pageSize),
        ]}
        testID={`citation-${link.label}`}
        {...(lineIndex === 0 && accessibilityProps)}>
        {!isMissing && <View style={styles.underline} />}
      </Line>
    );
  });
}

/** The open page's citation links. They are a layer of the Viewer, so the display never has them. */
export function CitationLinks() {
  const dispatch = useDispatch();
  const {exhibit, page, pageSize, layout, viewport} = useViewer();
  const links = useSelector(state => selectPageLinks(state, exhibit, page));
  const openLink = ({label, targetPage}) =>
    dispatch(
      labelRequested({
        label,
        page: targetPage,
        cause: NavigationCause.CITATION,
      }),
    );

  usePageTap(point => {
    const link = findTappedLink(links, point, {
      layout,
      viewport: viewport.get(),
    });
    if (link) {
      openLink(link);
    }
    return link !== null;
  });

  return (
    links.length > 0 && (
      <PageBox
        layout={layout}
        region={WHOLE_PAGE}
        size={pageSize}
        viewport={viewport}>
        {links.map((link, index) => (
          <CitationLink
            key={index}
            link={link}
            onOpen={() => openLink(link)}
            pageSize={pageSize}
          />
        ))}
      </PageBox>
    )
  );
}
