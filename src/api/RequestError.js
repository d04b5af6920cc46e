/** A failed request. `status` and `code` are null unless the response came from our server. */
export class RequestError extends Error {
  constructor(message, {status = null, code = null} = {}) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
    this.code = code;
    this.isRetryable = status === null || status === 429 || status >= 500;
  }
}
