import {memo} from 'react';
import {Path} from 'react-native-svg';

import {getMarkupShape, HIGHLIGHT_OPACITY} from 'domain/markup/shape';

const DIMMED_OPACITY = 0.2;

const MarkupShape = memo(function MarkupShape({
  markup,
  width,
  height,
  isDimmed,
}) {
  const {d, lineWidth} = getMarkupShape(markup, {width, height});
  const opacity = markup.kind === 'highlight' ? HIGHLIGHT_OPACITY : 1;
  return (
    <Path
      d={d}
      fill={lineWidth ? 'none' : markup.colour}
      opacity={isDimmed ? DIMMED_OPACITY : opacity}
      stroke={lineWidth ? markup.colour : 'none'}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeWidth={lineWidth}
      testID={`markup-${markup.kind}`}
    />
  );
});

/** Draws finished `markups` inside a PageLayer. It uses no context. */
export function MarkupShapes({markups, pageSize, dimmedIds}) {
  return markups.map(markup => (
    <MarkupShape
      height={pageSize.height}
      isDimmed={dimmedIds?.has(markup.id) ?? false}
      key={markup.id}
      markup={markup}
      width={pageSize.width}
    />
  ));
}
