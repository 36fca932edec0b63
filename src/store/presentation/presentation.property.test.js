import fc from 'fast-check';
import {NavigationCause} from 'domain/navigationCause';
import {stopAddRequested, stopNoteChanged} from 'store/hearingList/actions';
import {selectStops} from 'store/hearingList/selectors';
import {noteChanged} from 'store/notes/slice';
import {selectLocation} from 'store/viewer/selectors';
import {regionChanged} from 'store/viewer/slice';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {selectPresentationFrame} from './selectors';
import {
  blankToggled,
  holdStarted,
  openPageShown,
  presentationResumed,
  presentRequested,
  revealRequested,
} from './slice';
import {
  DISPLAY,
  drawStroke,
  receiveColleagueStroke,
  reportFrameDrawn,
} from './testing/presenter';

const NOTE = 'privileged advice';
const LIVE_CAUSES = ['GO_TO', 'PAGE_TURN', 'EXHIBIT_LIST', 'CITATION'];
const LAST_PAGE = 5;

const getPageName = ({exhibitId, page}) => `${exhibitId}:${page}`;

/** The rules of presenting, written again from the presenter's point of view. */
function createModel(initialApp) {
  const model = {app: initialApp, markups: [], isConnected: false};
  const getOpenPage = () => getPageName(model.app.select(selectLocation));
  const reset = () =>
    Object.assign(model, {
      chosenPage: null,
      isHeld: false,
      isBlank: false,
      isPaused: false,
      revealedIds: [],
    });
  const chooseOpenPage = () => {
    if (model.chosenPage !== getOpenPage()) {
      model.revealedIds = [];
    }
    Object.assign(model, {chosenPage: getOpenPage(), isHeld: false});
  };
  const isPresenting = () => model.chosenPage !== null;
  const isLive = () =>
    isPresenting() && !model.isHeld && !model.isBlank && !model.isPaused;
  const addMarkup = (id, group) =>
    model.markups.push({id, group, page: getOpenPage()});
  reset();

  model.steps = {
    navigate({label, page, cause}) {
      const wasLive = isLive();
      model.app.openPage(label, page, NavigationCause[cause]);
      const isDeliberate =
        cause === 'STOP' || (wasLive && LIVE_CAUSES.includes(cause));
      if (isPresenting() && isDeliberate && page <= LAST_PAGE) {
        chooseOpenPage();
      } else {
        model.isHeld = isPresenting();
      }
    },
    zoom: () =>
      model.app.dispatch(regionChanged({x: 0, y: 0, width: 0.5, height: 0.5})),
    writeNotes() {
      const {dispatch, select} = model.app;
      dispatch(
        noteChanged({exhibitId: select(selectLocation).exhibitId, body: NOTE}),
      );
      dispatch(stopAddRequested());
      dispatch(
        stopNoteChanged({stopId: select(selectStops)[0].id, note: NOTE}),
      );
    },
    drawForTribunal: () =>
      addMarkup(drawStroke(model.app, 'tribunal'), 'tribunal'),
    drawForTeam: () => addMarkup(drawStroke(model.app, 'team'), 'own'),
    receiveMarkup: async () =>
      addMarkup(await receiveColleagueStroke(model.app), 'colleagues'),
    reveal({group}) {
      if (isLive()) {
        model.app.dispatch(revealRequested(group));
        const revealed = model.markups.filter(
          markup => markup.group === group && markup.page === getOpenPage(),
        );
        model.revealedIds.push(...revealed.map(({id}) => id));
      }
    },
    present() {
      if (model.isConnected && !isPresenting()) {
        model.app.dispatch(presentRequested());
        chooseOpenPage();
      }
    },
    hold() {
      model.app.dispatch(holdStarted());
      model.isHeld = isPresenting();
    },
    showThisPage() {
      model.app.dispatch(openPageShown());
      if (isPresenting()) {
        chooseOpenPage();
        model.isBlank = false;
      }
    },
    toggleBlank() {
      model.app.dispatch(blankToggled());
      model.isBlank = isPresenting() && !model.isBlank;
    },
    connect() {
      model.app.services.externalDisplay.connect(DISPLAY);
      model.isConnected = true;
    },
    disconnect() {
      model.app.services.externalDisplay.disconnect();
      Object.assign(model, {isConnected: false, isPaused: isPresenting()});
    },
    resume() {
      if (model.isConnected) {
        model.app.dispatch(presentationResumed());
        model.isPaused = false;
      }
    },
    async restart() {
      model.app = await model.app.restart();
      reset();
    },
  };
  return model;
}

function expectPermittedFrame(model) {
  const frame = model.app.select(selectPresentationFrame);
  const expectedPage =
    model.isBlank || model.isPaused ? null : model.chosenPage;
  const permittedIds = model.markups
    .filter(
      ({id, group, page}) =>
        page === expectedPage &&
        (group === 'tribunal' || model.revealedIds.includes(id)),
    )
    .map(({id}) => id);

  expect(frame && getPageName(frame)).toBe(expectedPage);
  expect(permittedIds).toEqual(
    expect.arrayContaining(frame?.markups.map(({id}) => id) ?? []),
  );
  expect(JSON.stringify(frame)).not.toContain(NOTE);
}

const STEP_WEIGHTS = {
  navigate: 8,
  zoom: 1,
  writeNotes: 1,
  drawForTribunal: 2,
  drawForTeam: 2,
  receiveMarkup: 2,
  reveal: 3,
  present: 4,
  hold: 1,
  showThisPage: 4,
  toggleBlank: 1,
  connect: 3,
  disconnect: 1,
  resume: 3,
  restart: 1,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  label: fc.constantFrom('C-41', 'C-12'),
  page: fc.constantFrom(1, LAST_PAGE, LAST_PAGE + 1),
  cause: fc.constantFrom(...Object.keys(NavigationCause)),
  group: fc.constantFrom('own', 'colleagues'),
});

test('the display holds no note, hidden marking or page that the presenter did not choose', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 60, maxLength: 200, size: 'max'}),
      async steps => {
        const model = createModel(await openDemoMatter());
        for (const step of steps) {
          await model.steps[step.name](step);
          reportFrameDrawn(model.app);
          expectPermittedFrame(model);
        }
        model.app.stop();
      },
    ),
    {seed: 20270111, numRuns: 25, endOnFailure: true},
  );
}, 180_000);
