/** Writes to the system log, which stays on the phone. `report` holds no participant's data. */
export const logError = ({ operationName, errorName, message = '', stack }) =>
  console.error(`${operationName} failed: ${errorName} ${message}\n${stack}`);
