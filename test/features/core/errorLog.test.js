import RefusalError from '../../../src/domain/rules/RefusalError';
import { logUnexpectedError } from '../../../src/features/core/errors';

const logError = error => {
  const services = { logError: jest.fn() };
  logUnexpectedError(services, 'sendMail', error);
  return services.logError;
};

test('an unexpected error is logged with its operation, name and stack', () => {
  expect(logError(new TypeError('x'))).toHaveBeenCalledWith({
    operationName: 'sendMail',
    errorName: 'TypeError',
    stack: expect.stringContaining('errorLog.test.js'),
  });
});

test("the log leaves out a message, which can hold a participant's data", () => {
  const { calls } = logError(new Error('No app for mailto:ann@example.com\n  at Ann Lee')).mock;

  expect(JSON.stringify(calls)).not.toMatch(/ann@example|Ann Lee/);
});

test("the log keeps SQLite's message", () => {
  const error = Object.assign(new Error('disk I/O error'), { name: 'NitroSQLiteError' });

  expect(logError(error)).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'disk I/O error' }),
  );
});

test('a refusal is not logged', () => {
  expect(logError(new RefusalError('GROUP_FULL', { capacity: 4 }))).not.toHaveBeenCalled();
});
