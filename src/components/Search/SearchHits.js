import {useMemo} from 'react';
import {Rect} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {useViewer} from 'components/Viewer/useViewer';
import {ViewerLayer} from 'components/Viewer/ViewerLayer';
import {findHitRects} from 'domain/search/hits';
import {parseQuery} from 'domain/search/query';
import {usePageWords} from 'hooks/usePageWords';
import {selectOpenResult} from 'store/search/slice';
import {colors} from 'theme/colors';

// In PDF points.
const BOX_PADDING = 2;

function HitBoxes({query}) {
  const {exhibit, page, pageSize} = useViewer();
  const words = usePageWords(exhibit, page);
  const rects = useMemo(
    () => findHitRects(words ?? [], parseQuery(query)),
    [words, query],
  );
  return (
    <ViewerLayer testID="search-hits">
      {rects.map((rect, index) => (
        <Rect
          fill={colors.logoAccent}
          fillOpacity={0.12}
          height={rect.height * pageSize.height + 2 * BOX_PADDING}
          key={index}
          rx={BOX_PADDING}
          stroke={colors.accent}
          strokeWidth={1.2}
          width={rect.width * pageSize.width + 2 * BOX_PADDING}
          x={rect.x * pageSize.width - BOX_PADDING}
          y={rect.y * pageSize.height - BOX_PADDING}
        />
      ))}
    </ViewerLayer>
  );
}

/** Boxes the hits on each page of the exhibit that a search result opened. */
export function SearchHits() {
  const {exhibit} = useViewer();
  const openResult = useSelector(selectOpenResult);
  return (
    openResult?.exhibitId === exhibit.id && (
      <HitBoxes query={openResult.query} />
    )
  );
}
