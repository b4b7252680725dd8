import { buildMailtoUrl, buildTelUrl } from '../../utils/contactUrls';
import { showErrorToast, showToast } from './toastSlice';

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

/** Resolves to whether the share dialog opened. */
export const shareText =
  ({ subject, text }) =>
  async (dispatch, _getState, { services }) => {
    try {
      await services.sharing.shareText({ subject, text });
      return true;
    } catch (error) {
      dispatch(showErrorToast(error, 'common.couldNotShare'));
      return false;
    }
  };
