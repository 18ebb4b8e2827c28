import {
  MEDIA_FILES_PATH,
  MEDIA_TOKEN_ALGORITHM,
  MEDIA_TOKEN_AUDIENCE,
  MEDIA_TOKEN_LIFETIME_MS,
  MEDIA_UPLOADS_PATH,
  type MediaGrant,
  type MediaTokenClaims,
  mediaUrlSchema,
} from '@cuemark/domain';
import { SignJWT } from 'jose/jwt/sign';

const REQUEST_TIMEOUT_MS = 30_000;

interface MediaServerSettings {
  baseUrl: string;
  tokenSecret: string;
}

/** Issues the media server's tokens and makes the functions' own requests to it. Checks no permission. */
export class MediaServerClient {
  constructor(private readonly getSettings: () => MediaServerSettings) {}

  async grantUpload(
    mediaKey: string,
    sizeBytes: number,
    issuedAt = Date.now(),
  ): Promise<MediaGrant & { endpoint: string }> {
    const endpoint = this.resolveUrl(MEDIA_UPLOADS_PATH);
    return {
      endpoint,
      url: `${endpoint}/${mediaKey}`,
      token: await this.signToken({ mediaKey, operation: 'upload', sizeBytes, issuedAt }),
    };
  }

  /** The token goes in an `Authorization: Bearer` header or in the `token` query parameter. */
  grantDownload(remoteUrl: string): Promise<MediaGrant> {
    return this.grantFileOperation(remoteUrl, 'download');
  }

  /** A short-lived URL that needs no header, with Range support. */
  async createDownloadUrl(remoteUrl: string): Promise<string> {
    const { url, token } = await this.grantDownload(remoteUrl);
    return `${url}?token=${token}`;
  }

  /** Null while the file is missing or incomplete. */
  async getSize(remoteUrl: string): Promise<number | null> {
    const response = await this.sendRequest('HEAD', await this.grantDownload(remoteUrl));
    return response.ok ? Number(response.headers.get('content-length')) : null;
  }

  /** A missing file is not an error. `removeStoredFile` also releases the file's share of the quota. */
  async removeFile(remoteUrl: string, issuedAt = Date.now()): Promise<void> {
    await this.sendRequest('DELETE', await this.grantFileOperation(remoteUrl, 'remove', issuedAt));
  }

  private async grantFileOperation(
    remoteUrl: string,
    operation: 'download' | 'remove',
    issuedAt = Date.now(),
  ): Promise<MediaGrant> {
    const { mediaKey } = mediaUrlSchema.parse(remoteUrl);
    return {
      url: this.resolveUrl(`${MEDIA_FILES_PATH}/${mediaKey}`),
      token: await this.signToken({ mediaKey, operation, issuedAt }),
    };
  }

  private async sendRequest(method: string, { url, token }: MediaGrant): Promise<Response> {
    const response = await fetch(url, {
      method,
      headers: { Authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok && response.status !== 404)
      throw new Error(`${method} ${url} returned status ${response.status}`);
    return response;
  }

  private resolveUrl(path: string): string {
    return this.getSettings().baseUrl.replace(/\/$/, '') + path;
  }

  private signToken(claims: MediaTokenClaims): Promise<string> {
    return new SignJWT(claims)
      .setProtectedHeader({ alg: MEDIA_TOKEN_ALGORITHM })
      .setAudience(MEDIA_TOKEN_AUDIENCE)
      .setExpirationTime(new Date(Date.now() + MEDIA_TOKEN_LIFETIME_MS))
      .sign(new TextEncoder().encode(this.getSettings().tokenSecret));
  }
}
