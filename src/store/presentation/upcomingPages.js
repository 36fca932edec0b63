import {createSelector} from '@reduxjs/toolkit';
import {getPageSource} from 'domain/pageImage';
import {selectCurrentStopIndex, selectStops} from 'store/hearingList/selectors';
import {selectExhibitsById} from 'store/matter/selectors';
import {
  getRotationKey,
  selectLocation,
  selectRotations,
} from 'store/viewer/selectors';
import {selectWorkspace} from 'store/workspace/slice';

/** The next stop, the open page and its neighbours, and the previous stop, most likely first. */
export const selectUpcomingPages = createSelector(
  state => selectWorkspace(state).directory,
  selectExhibitsById,
  selectRotations,
  selectLocation,
  selectStops,
  selectCurrentStopIndex,
  (directory, exhibitsById, rotations, location, stops, stopIndex) =>
    [
      stops[stopIndex + 1],
      ...[0, 1, -1].map(
        step => location && {...location, page: location.page + step},
      ),
      stops[stopIndex - 1],
    ].flatMap(target => {
      const exhibit = exhibitsById.get(target?.exhibitId);
      if (!exhibit || target.page < 1 || target.page > exhibit.pageCount) {
        return [];
      }
      return {
        source: getPageSource(directory, exhibit, target.page),
        rotation: rotations[getRotationKey(exhibit, target.page)] ?? 0,
        region: target.region ?? null,
      };
    }),
);
