import {useState} from 'react';
import {useStore} from 'react-redux';

import {useViewer} from 'components/Viewer/useViewer';
import {findMarkupsNear} from 'domain/markup/geometry';
import {selectOwnMarkups} from 'store/markup/selectors';
import {markupsEdited} from 'store/markup/slice';

import {useToolSession} from './useToolSession';

/** In view points. */
const STYLUS_RADIUS = 6;
const FINGER_RADIUS = 12;

/**
 * Registers the eraser and returns the ids that it has touched. They are deleted when the pointer
 * lifts, so a gesture that becomes a pinch deletes nothing.
 */
export function useEraser() {
  const store = useStore();
  const {exhibit, page, pageSize, viewport} = useViewer();
  const [touchedIds, setTouchedIds] = useState(undefined);

  useToolSession('eraser', firstPoint => {
    const radius =
      (firstPoint.isStylus ? STYLUS_RADIUS : FINGER_RADIUS) /
      viewport.get().scale;
    let candidates = selectOwnMarkups(store.getState());
    let previousPoint = firstPoint;
    const removed = [];

    function move(point) {
      const hits = findMarkupsNear(candidates, {
        from: previousPoint,
        to: point,
        radius,
        pageSize,
      });
      previousPoint = point;
      if (hits.length > 0) {
        removed.push(...hits);
        candidates = candidates.filter(markup => !hits.includes(markup));
        setTouchedIds(new Set(removed.map(markup => markup.id)));
      }
    }

    return {
      move,
      end(point) {
        move(point);
        store.dispatch(markupsEdited({exhibitId: exhibit.id, page, removed}));
        setTouchedIds(undefined);
      },
      cancel: () => setTouchedIds(undefined),
    };
  });

  return touchedIds;
}
