import { DEV_API_PATH } from './devApi';

/** `npm run dev` sets the address; the test server offers the API at the page's origin. */
export const DEV_API_URL = process.env.EXPO_PUBLIC_DEV_API_URL ?? DEV_API_PATH;

export async function fetchDevApi<Result>(path: string): Promise<Result> {
  const response = await fetch(DEV_API_URL + path);
  if (!response.ok) throw new Error(`${path} returned status ${response.status}: ${await response.text()}`);
  return (await response.json()) as Result;
}
