import { X509Certificate as NodeCertificate } from 'node:crypto';
import { X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import * as v from 'valibot';

// Apple's root also certifies developers' own keys. These extensions mark the App Store's chain.
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';

/** Leaf, intermediate and root. The root in the header is ignored: only configured ones count. */
const HeaderSchema = v.object({ x5c: v.strictTuple([v.string(), v.string(), v.string()]) });
const SignedPayloadSchema = v.looseObject({ signedDate: v.number() });

function isIssuedBy(certificate: NodeCertificate, issuer: NodeCertificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: NodeCertificate, oid: string): boolean {
  return new X509Certificate(certificate.toString()).getExtension(oid) !== null;
}

function isValidAt({ validFrom, validTo }: NodeCertificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

/**
 * Returns the payload of a JWS that the App Store signed, or throws. Certificates must be valid at
 * the payload's `signedDate`, since a device may present a transaction long after it was signed.
 */
export async function verifyAppleSignature(jws: string, roots: NodeCertificate[]) {
  const { x5c } = v.parse(HeaderSchema, decodeProtectedHeader(jws));
  const payload = v.parse(SignedPayloadSchema, decodeJwt(jws));
  const leaf = new NodeCertificate(Buffer.from(x5c[0], 'base64'));
  const intermediate = new NodeCertificate(Buffer.from(x5c[1], 'base64'));
  const root = roots.find((candidate) => isIssuedBy(intermediate, candidate));

  const isTrusted =
    root !== undefined &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(leaf, LEAF_MARKER_OID) &&
    hasExtension(intermediate, INTERMEDIATE_MARKER_OID) &&
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, payload.signedDate));
  if (!isTrusted) throw new Error('x5c is not an App Store chain to a configured root.');

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return payload;
}
