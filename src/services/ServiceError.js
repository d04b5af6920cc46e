/** Failure of the push, billing or location service. */
export class ServiceError extends Error {
  /**
   * @param {'unavailable' | 'denied' | 'timeout' | 'cancelled' | 'pending' | 'failed'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}
