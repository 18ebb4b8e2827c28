import {
  MEDIA_TOKEN_ALGORITHM,
  MEDIA_TOKEN_AUDIENCE,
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

  async assertAllows(token: string | null, { operation, mediaKey }: MediaTokenClaims): Promise<void> {
    const claims = await this.readClaims(token);
    if (claims.operation !== operation || claims.mediaKey !== mediaKey) {
      throw new HttpError(403, `token does not allow operation ${operation} on this mediaKey`);
    }
  }
}
