import {
  MEDIA_CHECKSUMS_PATH,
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

const REQUEST_TIMEOUT_MS = 50_000;
/** tus answers 410 for an expired upload. */
const MISSING_FILE_STATUSES = [404, 410];
const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };

export type TusGrant = MediaGrant & { endpoint: string };

interface MediaServerSettings {
  baseUrl: string;
  tokenSecret: string;
}

/** Issues the media server's tokens and makes the functions' own requests to it. Checks no permission. */
export class MediaServerClient {
  constructor(private readonly getSettings: () => MediaServerSettings) {}

  async grantUpload(mediaKey: string, sizeBytes: number, issuedAt = Date.now()): Promise<TusGrant> {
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

  /** Reads the whole file. Null while it is missing or incomplete. */
  async computeCrc32(remoteUrl: string): Promise<number | null> {
    const response = await this.sendRequest('GET', await this.grantFileOperation(remoteUrl, 'checksum'));
    return response.ok ? Number(await response.text()) : null;
  }

  /** Creates the upload unless it exists. Resolves to its offset. */
  async openUpload(grant: TusGrant, sizeBytes: number): Promise<number> {
    const response = await this.sendRequest('HEAD', grant, TUS_HEADERS);
    if (response.ok) return Number(response.headers.get('upload-offset'));
    await this.sendRequest(
      'POST',
      { ...grant, url: grant.endpoint },
      { ...TUS_HEADERS, 'Upload-Length': String(sizeBytes) },
    );
    return 0;
  }

  async appendToUpload(grant: TusGrant, offset: number, bytes: Uint8Array): Promise<void> {
    const headers = {
      ...TUS_HEADERS,
      'Content-Type': 'application/offset+octet-stream',
      'Upload-Offset': String(offset),
    };
    const { ok, status } = await this.sendRequest('PATCH', grant, headers, bytes);
    if (!ok) throw new Error(`PATCH ${grant.url} returned status ${status}`);
  }

  /** A missing file is not an error. `removeStoredFile` also releases the file's share of the quota. */
  async removeFile(remoteUrl: string, issuedAt = Date.now()): Promise<void> {
    await this.sendRequest('DELETE', await this.grantFileOperation(remoteUrl, 'remove', issuedAt));
  }

  private async grantFileOperation(
    remoteUrl: string,
    operation: 'download' | 'checksum' | 'remove',
    issuedAt = Date.now(),
  ): Promise<MediaGrant> {
    const { mediaKey } = mediaUrlSchema.parse(remoteUrl);
    return {
      url: this.resolveUrl(
        `${operation === 'checksum' ? MEDIA_CHECKSUMS_PATH : MEDIA_FILES_PATH}/${mediaKey}`,
      ),
      token: await this.signToken({ mediaKey, operation, issuedAt }),
    };
  }

  private async sendRequest(
    method: string,
    { url, token }: MediaGrant,
    headers: Record<string, string> = {},
    body?: Uint8Array,
  ): Promise<Response> {
    const response = await fetch(url, {
      method,
      body: body && Buffer.from(body),
      headers: { ...headers, Authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok && !MISSING_FILE_STATUSES.includes(response.status))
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
