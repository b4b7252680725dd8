import { dismissErrorToast, showErrorToast } from './toastSlice';

/**
 * Awaits `call(services)`, and resolves to `{ isDone, result }`. A failure is logged and shown as the
 * translation `failureKey`, until `operationName` succeeds.
 */
export const callService =
  (operationName, failureKey, call) =>
  async (dispatch, _getState, { services }) => {
    try {
      const result = await call(services);
      dispatch(dismissErrorToast(operationName));
      return { isDone: true, result };
    } catch (error) {
      dispatch(showErrorToast(operationName, error, failureKey));
      return { isDone: false };
    }
  };
