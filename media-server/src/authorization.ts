import {
  MEDIA_TOKEN_ALGORITHM,
  MEDIA_TOKEN_AUDIENCE,
  MEDIA_TOKEN_LIFETIME_MS,
  type MediaTokenClaims,
  mediaTokenClaimsSchema,
} from '@cuemark/domain';
import { jwtVerify } from 'jose/jwt/verify';
import { HttpError } from './httpError';

export function getBearerToken(authorizationHeader: string | null | undefined): string | null {
  return /^Bearer (.+)$/i.exec(authorizationHeader ?? '')?.[1] ?? null;
}

export class TokenVerifier {
  private readonly key: Uint8Array;
  private readonly revokedAtByMediaKey = new Map<string, number>();

  constructor(tokenSecret: string) {
    this.key = new TextEncoder().encode(tokenSecret);
  }

  async readClaims(token: string | null): Promise<MediaTokenClaims> {
    if (token === null) throw new HttpError(401, 'token is missing');
    try {
      const { payload } = await jwtVerify(token, this.key, {
        algorithms: [MEDIA_TOKEN_ALGORITHM],
        audience: MEDIA_TOKEN_AUDIENCE,
        requiredClaims: ['exp'],
      });
      return mediaTokenClaimsSchema.parse(payload);
    } catch {
      throw new HttpError(401, 'token is invalid or expired');
    }
  }

  async assertAllows(
    token: string | null,
    { operation, mediaKey }: Pick<MediaTokenClaims, 'operation' | 'mediaKey'>,
  ): Promise<MediaTokenClaims> {
    const claims = await this.readClaims(token);
    if (claims.operation !== operation || claims.mediaKey !== mediaKey) {
      throw new HttpError(403, `token does not allow operation ${operation} on this mediaKey`);
    }
    if (operation === 'upload' && this.isRevoked(claims)) throw new HttpError(401, 'token is revoked');
    return claims;
  }

  /** A removal frees the file's share of a quota, so an earlier token must not store the file again. */
  revokeUploadTokens(removalClaims: MediaTokenClaims): void {
    const { mediaKey, issuedAt } = removalClaims;
    if (this.isRevoked(removalClaims)) return;
    this.revokedAtByMediaKey.set(mediaKey, issuedAt);
    setTimeout(() => {
      if (this.revokedAtByMediaKey.get(mediaKey) === issuedAt) this.revokedAtByMediaKey.delete(mediaKey);
    }, MEDIA_TOKEN_LIFETIME_MS).unref();
  }

  private isRevoked({ mediaKey, issuedAt }: MediaTokenClaims): boolean {
    return issuedAt <= (this.revokedAtByMediaKey.get(mediaKey) ?? -1);
  }
}
