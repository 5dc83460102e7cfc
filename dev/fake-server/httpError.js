/** Becomes a response with `status` and the body `{ code, message }`. */
export class HttpError extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const createUnauthorizedError = () => new HttpError(401, 'unauthorized', 'Sign in again');
