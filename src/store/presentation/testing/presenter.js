import {selectPageMarkups} from 'store/markup/selectors';
import {markupsEdited} from 'store/markup/slice';
import {selectMatterId} from 'store/matter/selectors';
import {pageShown} from 'store/shownPages/slice';
import {teamChangesReceived} from 'store/sync/actions';
import {selectLocation, selectOpenExhibit} from 'store/viewer/selectors';
import {selectIsDisplayLoading, selectPresentationFrame} from '../selectors';

export const DISPLAY = {name: 'HDMI', width: 1920, height: 1080, scale: 1};

const INK = {
  kind: 'ink',
  colour: '#D41F2C',
  path: {
    width: 0.003,
    points: [
      [0.1, 0.1, 0.5],
      [0.2, 0.2, 0.5],
    ],
  },
};

/** Reports the page that the display is loading, if any, as `Display` does once it is drawn. */
export function reportFrameDrawn({select, dispatch}) {
  if (select(selectIsDisplayLoading)) {
    dispatch(pageShown(select(selectPresentationFrame)));
  }
}

/** Draws on the open page, and returns the marking's id. */
export function drawStroke({services, select, dispatch}, visibility) {
  const id = services.crypto.randomUUID();
  const {documentSha256} = select(selectOpenExhibit);
  dispatch(
    markupsEdited({
      ...select(selectLocation),
      added: [{...INK, id, documentSha256, visibility}],
    }),
  );
  return id;
}

/** Stores a colleague's marking for the tribunal on the open page, as a sync does, and returns its id. */
export async function receiveColleagueStroke(app) {
  const {services, select, dispatch, waitForState} = app;
  const id = services.crypto.randomUUID();
  const {exhibitId, page} = select(selectLocation);
  const database = await app.openDatabase();
  await database.executeBatch([
    [
      `INSERT INTO Markup (id, matterId, exhibitId, documentSha256, page, kind, pathJson, colour,
         visibility, authorId, createdAt, updatedAt, isPendingSync)
       VALUES (?, ?, ?, ?, ?, 'ink', ?, ?, 'tribunal', 'colleague', 1, 1, 0)`,
      [
        id,
        select(selectMatterId),
        exhibitId,
        select(selectOpenExhibit).documentSha256,
        page,
        JSON.stringify(INK.path),
        INK.colour,
      ],
    ],
  ]);
  dispatch(teamChangesReceived());
  await waitForState(state =>
    selectPageMarkups(state, exhibitId, page).some(markup => markup.id === id),
  );
  return id;
}
