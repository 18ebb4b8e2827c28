/** An expected failure. `message` is technical; `userMessage` is shown on screen. Survives a callable. */
export class AppError<Code extends string = string> extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: Code,
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Returns an error factory for one feature's codes, given each code's user-facing text. */
export function defineErrors<Code extends string>(userMessages: Record<Code, string>) {
  return (code: Code, message: string, options?: ErrorOptions) =>
    new AppError(code, message, userMessages[code], options);
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

export const createCommonError = defineErrors({
  network_unavailable: "Can't reach the server. Check your connection and try again.",
  unauthenticated: 'Sign in to continue.',
  permission_denied: "You don't have permission to do that.",
  not_found: 'This item is no longer available.',
  invalid_input: "Some of the details aren't valid. Check them and try again.",
  rate_limited: 'Too many attempts. Try again in a few minutes.',
  server_error: 'Something went wrong on our side. Try again in a moment.',
});
