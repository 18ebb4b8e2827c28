import { execFileSync } from 'node:child_process';
import { createPrivateKey, sign, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Apple's library requires these object identifiers on the intermediate and the leaf.
const CERTIFICATES = [
  { name: 'root', extensions: 'basicConstraints=critical,CA:TRUE' },
  {
    name: 'intermediate',
    issuer: 'root',
    extensions: 'basicConstraints=critical,CA:TRUE\n1.2.840.113635.100.6.2.1=DER:0500',
  },
  { name: 'leaf', issuer: 'intermediate', extensions: '1.2.840.113635.100.6.11.1=DER:0500' },
];

const encodeJson = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Signs payloads in the App Store's JWS format with a newly generated certificate chain. */
export function createAppStoreSigner() {
  const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-certificates-'));
  const runOpenssl = (command: string) =>
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  try {
    const chain = CERTIFICATES.map(({ name, issuer, extensions }, index) => {
      writeFileSync(path.join(directory, 'extensions'), extensions);
      runOpenssl(`ecparam -name prime256v1 -genkey -noout -out ${name}.key`);
      runOpenssl(`req -new -key ${name}.key -subj /CN=${name} -out ${name}.csr`);
      const signer = issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key` : `-signkey ${name}.key`;
      runOpenssl(
        `x509 -req -in ${name}.csr ${signer} -set_serial ${index + 1} -days 1 -extfile extensions -out ${name}.pem`,
      );
      return new X509Certificate(readFileSync(path.join(directory, `${name}.pem`))).raw;
    });
    const key = createPrivateKey(readFileSync(path.join(directory, 'leaf.key')));
    const header = encodeJson({
      alg: 'ES256',
      x5c: chain.map((certificate) => certificate.toString('base64')).reverse(),
    });
    return {
      rootCertificate: chain[0],
      signPayload(payload: object): string {
        const content = `${header}.${encodeJson({ signedDate: Date.now(), ...payload })}`;
        return `${content}.${sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
      },
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
