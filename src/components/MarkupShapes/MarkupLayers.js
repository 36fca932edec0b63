import {Fragment, useEffect} from 'react';

import {PageLayer} from 'components/PageView/PageLayer';

import {ActiveStroke} from './ActiveStroke';
import {MarkupShapes} from './MarkupShapes';
import styles from './styles';

const LAYERS = [
  {kind: 'highlight', style: styles.highlightLayer},
  {kind: 'ink'},
];

/**
 * Draws a page's markings and its stroke in progress. It uses no context. Highlights multiply with
 * what is beneath them, so it must be a sibling of the PageImage. The stroke in progress has layers
 * of its own, so that it redraws no finished marking.
 *
 * @param {object} props
 * @param {object} props.layout From `createLayout`.
 * @param {object} props.viewport A shared value.
 * @param {object[]} props.markups
 * @param {Set<string>} [props.dimmedIds]
 * @param {object} [props.stroke] From `useActiveStroke`.
 * @param {string} [props.pageKey] From `getPageKey`. A stroke of another page is not drawn.
 */
export function MarkupLayers({
  layout,
  viewport,
  markups,
  dimmedIds,
  stroke,
  pageKey,
}) {
  useEffect(() => stroke?.clearIfFinished(markups), [stroke, markups]);

  return LAYERS.map(({kind, style}) => {
    const layerMarkups = markups.filter(markup => markup.kind === kind);
    return (
      <Fragment key={kind}>
        {layerMarkups.length > 0 && (
          <PageLayer layout={layout} style={style} viewport={viewport}>
            <MarkupShapes
              dimmedIds={dimmedIds}
              markups={layerMarkups}
              pageSize={layout.pageSize}
            />
          </PageLayer>
        )}
        {stroke && (
          <PageLayer layout={layout} style={style} viewport={viewport}>
            <ActiveStroke kind={kind} pageKey={pageKey} stroke={stroke} />
          </PageLayer>
        )}
      </Fragment>
    );
  });
}
