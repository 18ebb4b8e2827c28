/** Read at call time: secrets are not available while the CLI discovers the functions. */
export function getRequiredSetting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is not set`);
  return value;
}
