import { type AppOptions, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerContext } from './context';
import { getRequiredSetting } from './environment';
import { MediaServerClient } from './mediaServerClient';

export function createServerContext(appOptions?: AppOptions): ServerContext {
  const app = initializeApp(appOptions);
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mediaServer: new MediaServerClient(() => ({
      baseUrl: getRequiredSetting('MEDIA_SERVER_URL'),
      tokenSecret: getRequiredSetting('MEDIA_TOKEN_SECRET'),
    })),
    now: Date.now,
  };
}
