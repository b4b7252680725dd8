const reports = [];

/** The fake of services.logError. A test fails unless it takes each report. */
export const recordLoggedError = report => {
  reports.push(report);
};

/** Returns the reports since the last call. */
export const takeLoggedErrors = () => reports.splice(0);

export const expectLoggedErrors = (...operationNames) =>
  expect(takeLoggedErrors().map(report => report.operationName)).toEqual(operationNames);
