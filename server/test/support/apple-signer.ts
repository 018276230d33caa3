import { webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';
import { DAY_MS } from '../../src/common/clock.js';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

interface CertificateOptions {
  markerOid?: string;
  isAuthority?: boolean;
  notAfter?: Date;
}

export type AppleSigner = (payload: object) => Promise<string>;

type Issuer = { name: string; keys: webcrypto.CryptoKeyPair; der: Buffer };

export async function createCertificate(
  name: string,
  issuer: Issuer | null,
  {
    markerOid,
    isAuthority = true,
    notAfter = new Date(Date.now() + 900 * DAY_MS),
  }: CertificateOptions = {},
): Promise<Issuer> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(Date.now() - 900 * DAY_MS),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority, undefined, true),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
    ],
  });
  return { name, keys, der: Buffer.from(certificate.rawData) };
}

/** Returns a function that signs a payload as the App Store does, under the test's own `root`. */
export async function createAppleSigner(
  root: Issuer,
  overrides: { intermediate?: CertificateOptions; leaf?: CertificateOptions } = {},
): Promise<AppleSigner> {
  const intermediate = await createCertificate('Intermediate', root, {
    markerOid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate('Leaf', intermediate, {
    markerOid: '1.2.840.113635.100.6.11.1',
    isAuthority: false,
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return (payload: object) =>
    new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);
}
