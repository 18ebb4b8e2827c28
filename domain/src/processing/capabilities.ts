import { z } from 'zod';
import { defineCallable } from '../common';

const serverCapabilitiesSchema = z.object({
  /** ISO 639 codes that the server's speech models transcribe. */
  languages: z.array(z.string()),
  /** True with a language model. Without one, results hold only the speakers' own words. */
  canWrite: z.boolean(),
});
export type ServerCapabilities = z.infer<typeof serverCapabilitiesSchema>;

/** What every server can do. */
export const BUILT_IN_CAPABILITIES: ServerCapabilities = { languages: ['en'], canWrite: false };

/** Needs no account, so that the Paywall is accurate before sign-in. */
export const getServerCapabilitiesContract = defineCallable({
  name: 'getServerCapabilities',
  input: z.null(),
  output: serverCapabilitiesSchema,
});
