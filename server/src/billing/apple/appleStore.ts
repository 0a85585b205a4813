import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import {ApiError} from '../../http/apiError';
import {
  createInvalidNotificationError,
  createInvalidReceiptError,
} from '../errors';
import type {Store, StoreNotification, StoreTransaction} from '../types';
import {readTransaction} from './readTransaction';

export interface AppleStoreConfig {
  bundleId: string;
  appAppleId: number;
  rootCertificate: Buffer;
  /** Checks the chain as of now and for revocation, by OCSP. Otherwise only as of the signing date. */
  enableOnlineChecks: boolean;
}

// A sandbox notification has no appAppleId, which the library checks before the environment.
const SANDBOX_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

async function decodeReceipt(
  verifier: SignedDataVerifier,
  receipt: string,
): Promise<StoreTransaction> {
  const payload = await verifier.verifyAndDecodeTransaction(receipt);
  const transaction = readTransaction(payload, null);
  if (!transaction) {
    throw createInvalidReceiptError('type is not a subscription');
  }
  return transaction;
}

async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<StoreNotification | null> {
  const {data} = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) {
    return null;
  }
  const transaction = readTransaction(
    await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo),
    data.signedRenewalInfo
      ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
      : null,
  );
  return transaction && {transaction};
}

export function createAppleStore(config: AppleStoreConfig): Store {
  const createVerifier = (environment: Environment) =>
    new SignedDataVerifier(
      [config.rootCertificate],
      config.enableOnlineChecks,
      environment,
      config.bundleId,
      config.appAppleId,
    );
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  // App Review and TestFlight buy in the sandbox with the production build.
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  async function decodeInEitherEnvironment<Result>(
    decode: (verifier: SignedDataVerifier) => Promise<Result>,
    createError: (reason: string) => ApiError,
  ): Promise<Result> {
    try {
      return await decode(productionVerifier).catch(error => {
        if (
          error instanceof VerificationException &&
          SANDBOX_STATUSES.includes(error.status)
        ) {
          return decode(sandboxVerifier);
        }
        throw error;
      });
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
      throw error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ? new ApiError(503, 'store_unavailable', 'OCSP request to Apple failed')
        : createError(VerificationStatus[error.status]);
    }
  }

  return {
    verifyReceipt: receipt =>
      decodeInEitherEnvironment(
        verifier => decodeReceipt(verifier, receipt),
        createInvalidReceiptError,
      ),
    verifyNotification: ({payload}) =>
      decodeInEitherEnvironment(
        verifier => decodeNotification(verifier, payload),
        createInvalidNotificationError,
      ),
  };
}
