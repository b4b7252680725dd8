import { createWriteThunk } from '../core/createWriteThunk';
import { shareText } from '../core/deviceActions';
import { selectLocale } from '../core/regionalFormatsSlice';
import { selectCarView, selectCompetition } from '../core/selectors';
import { composeCarMessage } from './compose/composeCarMessage';

export const saveMessageTemplate = createWriteThunk('saveMessageTemplate');
export const deleteMessageTemplate = createWriteThunk('deleteMessageTemplate');
export const saveFirstSentSnapshot = createWriteThunk('saveFirstSentSnapshot');

export const markChangesAsSent = createWriteThunk('saveSentSnapshot', {
  isUndoable: true,
  getMessage: ({ t }) => t('message.changes.markedAsSent'),
});

/**
 * Opens `mail`, the result of prepareMail for `message`, or the share dialog when there is no mail
 * app. Resolves to whether either opened.
 */
export const openMail =
  (message, mail) =>
  async (dispatch, _getState, { services }) => {
    if (mail.isBodyOmitted) {
      services.clipboard.writeText(message.text);
    }
    return (await services.openUrl(mail.url)) || dispatch(shareText(message));
  };

export const shareCarMessage =
  carId =>
  (dispatch, getState, { i18n }) => {
    const car = selectCarView(getState(), carId);
    return dispatch(
      shareText(
        composeCarMessage(selectLocale(getState(), i18n), selectCompetition(getState()), car),
      ),
    );
  };
