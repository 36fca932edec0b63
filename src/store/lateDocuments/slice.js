import {createSlice} from '@reduxjs/toolkit';
import {createEditAction} from 'store/editGuard';

/** Payload: `matterId`. Opens the file picker, then the form. */
export const documentsAddRequested = createEditAction(
  'lateDocuments/addRequested',
);

/** Payload: the Exhibit row of a document that was added on the tablet. Asks the user first. */
export const documentRemoveRequested = createEditAction(
  'lateDocuments/removeRequested',
);

const initialState = {
  /** @type {'idle'|'reading'|'editing'|'saving'} */
  status: 'idle',
  matterTitle: null,
  /** DocumentDrafts. A submitted one that is invalid has `errors`, an error code by field. */
  drafts: [],
  selectedIndex: 0,
  rejectedFiles: [],
  progress: null,
  saveFailure: null,
  /** The document whose removal awaits confirmation. */
  removal: null,
};

/** The outcome of work that the user has cancelled does not reopen the dialog. */
function returnToForm(state, values) {
  if (state.status !== 'idle') {
    Object.assign(state, values, {status: 'editing'});
  }
}

const slice = createSlice({
  name: 'lateDocuments',
  initialState,
  reducers: {
    filesPicked: (state, {payload: matterTitle}) => ({
      ...initialState,
      status: 'reading',
      matterTitle,
    }),
    draftsProposed(state, {payload: {drafts, rejectedFiles}}) {
      returnToForm(state, {drafts, rejectedFiles});
    },
    draftSelected(state, {payload: index}) {
      state.selectedIndex = index;
    },
    draftEdited(state, {payload: {field, value}}) {
      const draft = state.drafts[state.selectedIndex];
      draft[field] = value;
      draft.errors = field === 'kind' ? null : {...draft.errors, [field]: null};
    },
    draftLeftOut(state) {
      state.drafts.splice(state.selectedIndex, 1);
      state.selectedIndex = Math.min(
        state.selectedIndex,
        state.drafts.length - 1,
      );
    },
    draftsSubmitted(state) {
      state.status = 'saving';
      state.progress = null;
      state.saveFailure = null;
    },
    draftsRejected(state, {payload: results}) {
      returnToForm(state, {
        drafts: state.drafts.map((draft, index) => ({
          ...draft,
          errors: results[index].errors,
        })),
        selectedIndex: results.findIndex(({errors}) => errors),
      });
    },
    additionProgressed(state, {payload: progress}) {
      state.progress = progress;
    },
    additionFailed(state, {payload: saveFailure}) {
      returnToForm(state, {saveFailure});
    },
    additionCancelled: () => initialState,
    additionEnded: () => initialState,
    removalProposed(state, {payload: exhibit}) {
      state.removal = exhibit;
    },
    /** Payload: whether the user confirmed. */
    removalAnswered(state) {
      state.removal = null;
    },
  },
});

export const {
  filesPicked,
  draftsProposed,
  draftSelected,
  draftEdited,
  draftLeftOut,
  draftsSubmitted,
  draftsRejected,
  additionProgressed,
  additionFailed,
  additionCancelled,
  additionEnded,
  removalProposed,
  removalAnswered,
} = slice.actions;
export const selectLateDocuments = state => state.lateDocuments;
export default slice.reducer;
