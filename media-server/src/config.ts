import { UPLOAD_LIFETIME_MS } from '@cuemark/domain';
import { z } from 'zod';

export interface S3Config {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface MediaServerConfig {
  host: string;
  port: number;
  tokenSecret: string;
  /** An incomplete upload is removed this long after its creation. */
  uploadLifetimeMs: number;
  storage: { directory: string } | S3Config;
}

const settingSchema = z.string().min(1);

const serverSettingsSchema = z.object({
  HOST: settingSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().default(1080),
  MEDIA_TOKEN_SECRET: z.string().min(32),
});

const directorySettingsSchema = z
  .object({ MEDIA_DIRECTORY: settingSchema })
  .transform((settings) => ({ directory: settings.MEDIA_DIRECTORY }));

const s3SettingsSchema = z
  .object({
    S3_ENDPOINT: z.url(),
    S3_BUCKET: settingSchema,
    S3_REGION: settingSchema.default('us-east-1'),
    S3_ACCESS_KEY_ID: settingSchema,
    S3_SECRET_ACCESS_KEY: settingSchema,
  })
  .transform((settings) => ({
    endpoint: settings.S3_ENDPOINT,
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  }));

function parseSettings<Schema extends z.ZodType>(schema: Schema, environment: unknown): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function readConfig(environment: Record<string, string | undefined>): MediaServerConfig {
  const { HOST, PORT, MEDIA_TOKEN_SECRET } = parseSettings(serverSettingsSchema, environment);
  return {
    host: HOST,
    port: PORT,
    tokenSecret: MEDIA_TOKEN_SECRET,
    uploadLifetimeMs: UPLOAD_LIFETIME_MS,
    storage: parseSettings(environment.S3_ENDPOINT ? s3SettingsSchema : directorySettingsSchema, environment),
  };
}
