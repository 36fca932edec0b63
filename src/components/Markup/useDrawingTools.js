import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';

import {useDisplayChannel} from 'components/Display/DisplayChannel';
import {useViewer} from 'components/Viewer/useViewer';
import {Visibility} from 'domain/markup/content';
import {createHighlightBuilder} from 'domain/markup/highlightBuilder';
import {createStrokeBuilder} from 'domain/markup/strokeBuilder';
import {usePageWords} from 'hooks/usePageWords';
import {useServices} from 'hooks/useServices';
import {useStoreListener} from 'hooks/useStoreListener';
import {markupsEdited} from 'store/markup/slice';
import {selectNextVisibility} from 'store/markup/visibility';
import {selectReadOnlyReason} from 'store/matter/selectors';
import {selectPageWords} from 'store/pageWords/slice';
import {selectIsLive} from 'store/presentation/selectors';
import {selectToolSettings} from 'store/toolSettings/slice';
import {selectActiveTool} from 'store/viewer/selectors';
import {markupStyles} from 'theme/markupStyles';

import {startDrawingSession} from './drawingSession';
import {useToolSession} from './useToolSession';

/** Registers the pen and the highlighter. They draw into `stroke`, and into the display's while live. */
export function useDrawingTools(stroke, pageKey) {
  const store = useStore();
  const {crypto} = useServices();
  const {exhibit, page, pageSize, viewport} = useViewer();
  const displayStroke = useDisplayChannel().stroke;
  const isHighlighterActive = useSelector(
    state => selectActiveTool(state) === 'highlighter',
  );

  useStoreListener(selectIsLive, displayStroke.clear);
  useEffect(() => displayStroke.clear, [displayStroke]);
  usePageWords(exhibit, page, isHighlighterActive);

  function clearStrokes() {
    stroke.clear();
    displayStroke.clear();
  }

  /** The style and the visibility of a stroke are fixed here, at its first `point`. */
  function startStroke(point, tool, createBuilder) {
    const kind = tool === 'pen' ? 'ink' : 'highlight';
    const settings = selectToolSettings(store.getState())[tool];
    const color = markupStyles[tool].colors[settings.colour];
    const width = markupStyles[tool].widths[settings.width];
    const visibility = selectNextVisibility(store.getState());
    const {scale} = viewport.get();
    const id = crypto.randomUUID();
    const style = {id, pageKey, kind, color};

    function onPreview(preview) {
      stroke.draw(style, preview);
      if (
        visibility === Visibility.TRIBUNAL &&
        selectIsLive(store.getState())
      ) {
        displayStroke.draw(style, preview);
      }
    }

    function onFinish(paths) {
      const {documentSha256} = exhibit;
      const added = paths.map((path, index) => ({
        id: index === 0 ? id : crypto.randomUUID(),
        documentSha256,
        kind,
        path,
        colour: color,
        visibility,
      }));
      store.dispatch(markupsEdited({exhibitId: exhibit.id, page, added}));
      if (selectReadOnlyReason(store.getState())) {
        clearStrokes();
      }
    }

    return startDrawingSession(point, {
      builder: createBuilder({kind, width, pageSize, scale}),
      pageViewSize: {
        width: pageSize.width * scale,
        height: pageSize.height * scale,
      },
      onPreview,
      onFinish,
      onCancel: clearStrokes,
    });
  }

  const getWords = () => selectPageWords(store.getState(), exhibit, page);

  useToolSession('pen', point =>
    startStroke(point, 'pen', createStrokeBuilder),
  );
  useToolSession('highlighter', point =>
    startStroke(point, 'highlighter', options =>
      createHighlightBuilder({...options, getWords}),
    ),
  );
}
