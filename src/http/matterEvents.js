import * as v from 'valibot';
import {ApiError, ApiErrorCode} from './apiError';
import {announcementSchema} from './responseSchemas';

const ERROR_CODES_BY_CLOSE_CODE = {
  4401: ApiErrorCode.UNAUTHORIZED,
  4404: ApiErrorCode.MATTER_NOT_FOUND,
};

function parseRevision(message) {
  try {
    return v.parse(announcementSchema, JSON.parse(message)).revision;
  } catch {
    return null;
  }
}

/** Calls `onRevision` for each announcement on `socket`, and `onClose` once unless it is unsubscribed first. */
export function subscribeToSocket(socket, token, {onRevision, onClose}) {
  socket.onopen = () => socket.send(JSON.stringify({token}));
  socket.onmessage = ({data}) => {
    const revision = parseRevision(data);
    if (revision !== null) {
      onRevision(revision);
    }
  };
  // A close event follows every error event, and reports the failure.
  socket.onerror = () => {};
  socket.onclose = ({code}) =>
    onClose(
      new ApiError(
        ERROR_CODES_BY_CLOSE_CODE[code] ?? ApiErrorCode.NETWORK,
        `WebSocket closed with code ${code}`,
      ),
    );

  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
