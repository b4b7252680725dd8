import { Platform } from 'react-native';
import { buildMailtoUrl, buildTelUrl } from '../../utils/contactUrls';
import { callService } from './callService';
import { showToast } from './toastSlice';

const openUrlOrReport =
  (url, unavailableKey) =>
  async (dispatch, _getState, { services, i18n }) => {
    if (!(await services.openUrl(url))) {
      dispatch(showToast(i18n.t(unavailableKey)));
    }
  };

export const callPhone = phone => openUrlOrReport(buildTelUrl(phone), 'common.callUnavailable');

export const writeMailTo = address =>
  openUrlOrReport(buildMailtoUrl({ to: address }), 'common.mailUnavailable');

export const copyText =
  text =>
  (dispatch, _getState, { services, i18n }) => {
    services.clipboard.writeText(text);
    dispatch(showToast(i18n.t('common.copied')));
  };

/** Resolves to the clipboard's text, or to null after a toast that says why there is none. */
export const readClipboard =
  () =>
  async (dispatch, _getState, { i18n }) => {
    const { isDone, result: text } = await dispatch(
      callService('readClipboard', 'common.couldNotReadClipboard', ({ clipboard }) =>
        clipboard.readText(),
      ),
    );
    if (!isDone) {
      return null;
    }
    if (text.trim() === '') {
      // After "Don't Allow Paste", iOS reports an empty clipboard.
      const messageKey =
        Platform.OS === 'ios' ? 'common.clipboardEmptyOrDenied' : 'common.clipboardEmpty';
      dispatch(showToast(i18n.t(messageKey)));
      return null;
    }
    return text;
  };

/** Resolves to whether the share dialog opened. */
export const shareText =
  ({ subject, text }) =>
  async dispatch => {
    const { isDone } = await dispatch(
      callService('shareText', 'common.couldNotShare', ({ sharing }) =>
        sharing.shareText({ subject, text }),
      ),
    );
    return isDone;
  };
