import {createPrivateKey, randomUUID} from 'node:crypto';

import {
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type NotificationTypeV2,
  type ResponseBodyV2DecodedPayload,
  Type,
} from '@apple/app-store-server-library';
import {CompactSign} from 'jose';

import type {AppleStoreConfig} from '../../src/billing/apple/appleStore';
import {issueCertificate} from './issueCertificate';

const BUNDLE_ID = 'test.phrasetrail';
const APP_APPLE_ID = 1234567890;
// Apple marks its intermediate and its receipt signing certificate with these extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const AUTHORITY_EXTENSION = {extname: 'basicConstraints', cA: true};
const DER_NULL = '0500';

/** Signs App Store data with a new certificate chain. Online checks are on only with `ocspUrl`. */
export function createAppStoreSigner(ocspUrl?: string) {
  const ocspExtensions = ocspUrl
    ? [{extname: 'authorityInfoAccess', array: [{ocsp: ocspUrl}]}]
    : [];
  const root = issueCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [
      AUTHORITY_EXTENSION,
      {extname: INTERMEDIATE_OID, extn: DER_NULL},
      ...ocspExtensions,
    ],
    root,
  );
  const leaf = issueCertificate(
    'Test Signer',
    [{extname: RECEIPT_SIGNING_OID, extn: DER_NULL}, ...ocspExtensions],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.raw.toString('base64'),
  );
  const config: AppleStoreConfig = {
    bundleId: BUNDLE_ID,
    appAppleId: APP_APPLE_ID,
    rootCertificate: root.certificate.raw,
    enableOnlineChecks: ocspUrl !== undefined,
  };
  const signingKey = createPrivateKey(leaf.privateKeyPem);

  function signPayload(payload: object): Promise<string> {
    return new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({alg: 'ES256', x5c})
      .sign(signingKey);
  }

  function signTransaction(transaction: JWSTransactionDecodedPayload) {
    return signPayload({
      bundleId: BUNDLE_ID,
      environment: Environment.PRODUCTION,
      type: Type.AUTO_RENEWABLE_SUBSCRIPTION,
      ...transaction,
    });
  }

  /** All three signatures get the `signedDate` of `transaction`. */
  async function signNotification(
    notificationType: `${NotificationTypeV2}`,
    transaction: JWSTransactionDecodedPayload,
    renewal: JWSRenewalInfoDecodedPayload = {},
  ) {
    const {
      environment = Environment.PRODUCTION,
      bundleId = BUNDLE_ID,
      originalTransactionId,
      signedDate,
    } = transaction;
    return signPayload({
      version: '2.0',
      notificationType,
      notificationUUID: randomUUID(),
      signedDate,
      data: {
        environment,
        bundleId,
        appAppleId:
          environment === Environment.PRODUCTION ? APP_APPLE_ID : undefined,
        signedTransactionInfo: await signTransaction(transaction),
        signedRenewalInfo: await signPayload({
          environment,
          originalTransactionId,
          signedDate,
          autoRenewStatus: 1,
          ...renewal,
        }),
      },
    } satisfies ResponseBodyV2DecodedPayload);
  }

  return {
    config,
    chain: {root, intermediate, leaf},
    signPayload,
    signTransaction,
    signNotification,
  };
}
