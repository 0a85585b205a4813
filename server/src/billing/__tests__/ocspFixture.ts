import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';

import jsrsasign from 'jsrsasign';

import {createAppStoreSigner} from '../../../dev/testing/appStoreSigner';
import {issueCertificate} from '../../../dev/testing/issueCertificate';

const {CertID, OCSPParser, OCSPResponse} = jsrsasign.KJUR.asn1.ocsp;

function findIssuer({root, intermediate}, certificateId) {
  const {issname} = new CertID().getParamByCerts(
    root.certificate.toString(),
    intermediate.certificate.toString(),
    'sha256',
  );
  return certificateId.issname === issname ? root : intermediate;
}

function buildResponse(issuer, certificateId, status) {
  const responder = issueCertificate(
    'Test Responder',
    [{extname: 'extKeyUsage', array: ['ocspSigning']}],
    issuer,
  );
  const response = new OCSPResponse({
    resstatus: 0,
    restype: 'ocspBasic',
    respid: {name: {str: `/CN=${responder.name}`}},
    prodat: '20250101000000Z',
    array: [
      {
        certid: certificateId,
        status: {status, time: '20250101000000Z'},
        thisupdate: '20250101000000Z',
        nextupdate: '20280101000000Z',
      },
    ],
    sigalg: 'SHA256withECDSA',
    reskey: responder.privateKeyPem,
    certs: [responder.certificate.toString()],
  });
  return Buffer.from(response.tohex(), 'hex');
}

/** Starts an OCSP responder on loopback, with a signer whose certificates name it. */
export async function startOcspServer(initialStatus) {
  let status = initialStatus;
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const signer = createAppStoreSigner(
    `http://127.0.0.1:${server.address().port}`,
  );

  server.on('request', async (request, response) => {
    const body = await buffer(request);
    if (status === 'unavailable') {
      response.writeHead(503).end();
      return;
    }
    const [certificateId] = new OCSPParser().getOCSPRequest(
      body.toString('hex'),
    ).array;
    const issuer = findIssuer(signer.chain, certificateId);
    response.end(buildResponse(issuer, certificateId, status));
  });

  return {
    signer,
    setStatus(newStatus) {
      status = newStatus;
    },
    close: () => once(server.close(), 'close'),
  };
}
