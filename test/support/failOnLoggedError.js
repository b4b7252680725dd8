import { takeLoggedErrors } from './loggedErrors';

afterEach(() => {
  const reports = takeLoggedErrors();
  if (reports.length > 0) {
    throw new Error(`Unexpected calls of services.logError: ${JSON.stringify(reports, null, 2)}`);
  }
});
