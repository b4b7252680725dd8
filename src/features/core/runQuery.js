import { dismissErrorToast, showErrorToast } from './toastSlice';

/** Returns the result of the repository query `queryName`, or null after a toast when it fails. */
export const runQuery =
  (queryName, parameters) =>
  (dispatch, _getState, { repository }) => {
    try {
      const result = repository[queryName](parameters);
      dispatch(dismissErrorToast(queryName));
      return result;
    } catch (error) {
      dispatch(showErrorToast(queryName, error, 'common.couldNotLoad'));
      return null;
    }
  };
