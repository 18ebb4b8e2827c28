import type { z } from 'zod';

/** The name and schemas of a callable Cloud Function, shared by its caller and its handler. */
export interface CallableContract<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  name: string;
  input: Input;
  output: Output;
  /** How long the app waits for a response. */
  timeoutMs?: number;
}

export function defineCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
): CallableContract<Input, Output> {
  return contract;
}
