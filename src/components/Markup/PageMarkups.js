import {useSelector} from 'react-redux';

import {MarkupLayers} from 'components/MarkupShapes/MarkupLayers';
import {useActiveStroke} from 'components/MarkupShapes/useActiveStroke';
import {useViewer} from 'components/Viewer/useViewer';
import {getPageKey} from 'domain/markup/content';
import {selectVisibleMarkups} from 'store/markup/selectors';

import {MarkupLabels} from './MarkupLabels';
import {useDrawingTools} from './useDrawingTools';
import {useEraser} from './useEraser';

/** The open page's markings, and the tools that edit them. */
export function PageMarkups() {
  const {exhibit, page, layout, viewport} = useViewer();
  const markups = useSelector(selectVisibleMarkups);
  const pageKey = getPageKey({
    exhibitId: exhibit.id,
    documentSha256: exhibit.documentSha256,
    page,
  });
  const stroke = useActiveStroke();
  const erasedIds = useEraser();
  useDrawingTools(stroke, pageKey);

  return (
    <>
      <MarkupLayers
        dimmedIds={erasedIds}
        layout={layout}
        markups={markups}
        pageKey={pageKey}
        stroke={stroke}
        viewport={viewport}
      />
      <MarkupLabels markups={markups} />
    </>
  );
}
