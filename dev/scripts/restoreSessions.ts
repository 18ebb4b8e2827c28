import { LOOPBACK_HOST, PROJECT_ID } from '../devApi';

/** The Auth emulator's import sets each user's `validSince` to the present, which ends every session. */
export async function restoreSessions(authPort: number): Promise<void> {
  async function callEmulator(method: string, body: object): Promise<unknown> {
    const response = await fetch(
      `http://${LOOPBACK_HOST}:${authPort}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:${method}`,
      {
        method: 'POST',
        headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) throw new Error(`accounts:${method} returned status ${response.status}`);
    return response.json();
  }

  const { userInfo = [] } = (await callEmulator('query', {})) as { userInfo?: { localId: string }[] };
  for (const { localId } of userInfo) await callEmulator('update', { localId, validSince: '1' });
}
