import { createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { shareText } from '../core/deviceActions';
import { selectLocale } from '../core/regionalFormatsSlice';
import { selectCarView, selectCompetition } from '../core/selectors';
import { composeCarMessage } from './compose/composeCarMessage';

const getTemplateName = (t, { messageType }) =>
  t('message.template.name', { type: t(`message.types.${messageType}.name`) });

export const saveMessageTemplate = createSaveThunk('saveMessageTemplate', ({ t, parameters }) =>
  getTemplateName(t, parameters.values),
);

export const deleteMessageTemplate = createSaveThunk('deleteMessageTemplate', ({ t, parameters }) =>
  getTemplateName(t, parameters),
);

export const setHiddenSections = createWriteThunk('setHiddenSections');

/**
 * Opens `mail`, the result of prepareMail for `message`, or the share dialog when there is no mail
 * app. Resolves to whether either opened.
 */
export const openMail =
  (message, mail) =>
  async (dispatch, _getState, { services }) => {
    if (mail.clipboardText) {
      services.clipboard.writeText(mail.clipboardText);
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
