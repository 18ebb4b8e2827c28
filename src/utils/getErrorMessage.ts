import { AppError } from '@cuemark/domain';

/** The text to show for a failure. Technical messages never reach the screen. */
export function getErrorMessage(error: unknown, fallback = 'Something went wrong. Try again.'): string {
  return error instanceof AppError ? error.userMessage : fallback;
}
