import { type AppError, defineErrors, hasErrorCode } from '@cuemark/domain';

const USER_MESSAGES = {
  language_model_unavailable: "The AI service isn't responding. Try again in a moment.",
  language_model_invalid_output: "The AI service gave an answer that couldn't be used. Try again.",
  language_model_token_limit: 'This is too long for the AI service.',
};

export const createLanguageModelError = defineErrors(USER_MESSAGES);

export function isLanguageModelError(error: unknown): error is AppError {
  return hasErrorCode(error, ...Object.keys(USER_MESSAGES));
}
