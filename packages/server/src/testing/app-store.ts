import { generateKeyPairSync } from "node:crypto";

import { SignJWT } from "jose";
import { KJUR } from "jsrsasign";

/** Apple's verifier requires these marker extensions. "0500" is an ASN.1 NULL. */
const INTERMEDIATE_MARKER = { extname: "1.2.840.113635.100.6.2.1", extn: "0500" };
const LEAF_MARKER = { extname: "1.2.840.113635.100.6.11.1", extn: "0500" };
const AUTHORITY = { extname: "basicConstraints", cA: true };

function createKeyPair() {
  return generateKeyPairSync("ec", { namedCurve: "P-256" });
}

function createCertificate(name, extensions, issuer) {
  const subject = { name, ...createKeyPair() };
  const signer = issuer ?? subject;
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: subject.publicKey.export({ type: "spki", format: "pem" }),
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: signer.privateKey.export({ type: "pkcs8", format: "pem" }),
  });
  return { ...subject, base64: Buffer.from(certificate.tohex(), "hex").toString("base64") };
}

/** Signs payloads as the App Store does: an ES256 JWS with a chain of three certificates. */
export function createAppleSigner() {
  const root = createCertificate("Root", [AUTHORITY]);
  const intermediate = createCertificate("Intermediate", [AUTHORITY, INTERMEDIATE_MARKER], root);
  const leaf = createCertificate("Leaf", [LEAF_MARKER], intermediate);
  const header = { alg: "ES256", x5c: [leaf.base64, intermediate.base64, root.base64] };
  return {
    rootCertificate: root.base64,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader(header)
        .sign(leaf.privateKey),
  };
}

export const appleSigner = createAppleSigner();
export const apiKeyPair = createKeyPair();

export const APPLE_ENVIRONMENT = {
  APPLE_APP_ID: "1234",
  APPLE_ISSUER_ID: "issuer-id",
  APPLE_KEY_ID: "key-id",
  APPLE_PRIVATE_KEY: apiKeyPair.privateKey.export({ type: "pkcs8", format: "pem" }),
  APPLE_ROOT_CERTIFICATES: appleSigner.rootCertificate,
};
