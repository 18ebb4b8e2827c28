import { hasErrorCode } from '@cuemark/domain';

/** For a request that refines the notes: a reply that cannot be used leaves the first pass's work intact. */
export function ignoreUnusableReply(error: unknown): null {
  if (hasErrorCode(error, 'language_model_invalid_output', 'language_model_token_limit')) return null;
  throw error;
}
