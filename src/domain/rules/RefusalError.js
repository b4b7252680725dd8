/**
 * An operation that a product rule forbids. The UI shows the translation `refusal.<code>`,
 * interpolated with `parameters`.
 */
export default class RefusalError extends Error {
  constructor(code, parameters = {}) {
    super(`${code} ${JSON.stringify(parameters)}`);
    this.name = 'RefusalError';
    this.code = code;
    this.parameters = parameters;
  }
}
