import { TRACKED_MESSAGE_TYPES } from '../../domain/records/sentSnapshot';
import { createWriteThunk } from '../core/createWriteThunk';
import { dismissToast, selectToasts } from '../core/toastSlice';

const createAnswerThunk = (writeName, messageKey) =>
  createWriteThunk(writeName, { isUndoable: true, getMessage: ({ t }) => t(messageKey) });

export const markVersionAsSent = createAnswerThunk('confirmSnapshot', 'message.sent.markedAsSent');

export const markVersionAsNotSent = createAnswerThunk(
  'deleteUnconfirmedSnapshot',
  'message.sent.markedAsNotSent',
);

const saveConfirmedVersion = createAnswerThunk('saveSentSnapshot', 'message.sent.markedAsSent');
const saveUnconfirmedVersion = createWriteThunk('saveUnconfirmedSnapshot');
const discardVersion = createWriteThunk('deleteUnconfirmedSnapshot');

/** A new version is worded for the answers given so far, so those can no longer be undone. */
const dismissAnswerToasts = () => (dispatch, getState) =>
  selectToasts(getState())
    .filter(({ undo }) => undo?.changes.some(change => change.table === 'sentSnapshots'))
    .forEach(({ id }) => dispatch(dismissToast(id)));

/** Stores `message`, a result of composeMessage, as sent although it has not left the app. */
export const markMessageAsSent =
  ({ messageType, recipientPersonId }) =>
  dispatch => {
    dispatch(dismissAnswerToasts());
    dispatch(saveConfirmedVersion({ messageType, recipientPersonId }));
  };

/**
 * Keeps `message` as an unconfirmed version, unless the promise `hasLeftApp` resolves to false. It
 * is stored at once, because the system can end the app while another one is in front.
 */
export const trackMessage =
  ({ messageType, recipientPersonId }, channel, hasLeftApp = true) =>
  async dispatch => {
    if (!TRACKED_MESSAGE_TYPES.includes(messageType)) {
      return;
    }
    dispatch(dismissAnswerToasts());
    const { result } = dispatch(
      saveUnconfirmedVersion({ messageType, recipientPersonId, channel }),
    );
    if (!(await hasLeftApp) && result?.isNew) {
      dispatch(discardVersion({ id: result.id }));
    }
  };
