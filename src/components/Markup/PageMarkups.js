import {useSelector} from 'react-redux';

import {MarkupLayers} from 'components/MarkupShapes/MarkupLayers';
import {useActiveStroke} from 'components/MarkupShapes/useActiveStroke';
import {useViewer} from 'components/Viewer/useViewer';
import {getPageKey} from 'domain/markup/content';
import {selectVisibleMarkups} from 'store/markup/visibility';
import {selectActiveTool} from 'store/viewer/selectors';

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
  // Each layer is a screen-sized bitmap on Android, so the stroke's exist only while it can be drawn.
  const canDraw = useSelector(state =>
    ['pen', 'highlighter'].includes(selectActiveTool(state)),
  );
  const erasedIds = useEraser();
  useDrawingTools(stroke, pageKey);

  return (
    <>
      <MarkupLayers
        dimmedIds={erasedIds}
        layout={layout}
        markups={markups}
        pageKey={pageKey}
        stroke={canDraw ? stroke : undefined}
        viewport={viewport}
      />
      <MarkupLabels markups={markups} />
    </>
  );
}
