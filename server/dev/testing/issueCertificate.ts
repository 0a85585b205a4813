import {generateKeyPairSync, X509Certificate} from 'node:crypto';

import jsrsasign from 'jsrsasign';

export interface CertificateHolder {
  name: string;
  privateKeyPem: string;
  certificate: X509Certificate;
}

/** The certificate is valid from 2025 through 2027, and self-signed without `issuer`. */
export function issueCertificate(
  name: string,
  extensions: {extname: string; extn?: string; array?: unknown[]}[],
  issuer?: CertificateHolder,
): CertificateHolder {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: {int: 1},
    subject: {str: `/CN=${name}`},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    notbefore: '250101000000Z',
    notafter: '280101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKeyPem ?? privateKey,
  }).getPEM();
  return {
    name,
    privateKeyPem: privateKey,
    certificate: new X509Certificate(pem),
  };
}
