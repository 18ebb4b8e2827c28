/** `status_code` and `body` are the fields that @tus/server turns into a response. */
export class HttpError extends Error {
  readonly body: string;

  constructor(
    readonly status_code: number,
    message: string,
  ) {
    super(message);
    this.body = `${message}\n`;
  }
}
