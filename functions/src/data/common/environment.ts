/** A function receives a secret only when its `secrets` option lists it. */
export const SECRETS = {
  mediaToken: 'MEDIA_TOKEN_SECRET',
  signInCode: 'SIGN_IN_CODE_SECRET',
  smtpUrl: 'SMTP_URL',
  languageModelKey: 'LLM_API_KEY',
} as const;

/** Read at call time: secrets are not available while the CLI discovers the functions. */
export function getRequiredSetting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is not set`);
  return value;
}
