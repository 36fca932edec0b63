import {createAction} from '@reduxjs/toolkit';

/**
 * The outcome of one page's recognition was committed, in any matter of the workspace.
 * Payload: `{matterId, exhibitId, documentSha256, page, state: 'done'|'failed'}`.
 */
export const pageRecognitionFinished = createAction('ocr/pageFinished');
