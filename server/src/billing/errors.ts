import {ApiError} from '../http/apiError';

export function createInvalidReceiptError(reason: string): ApiError {
  return new ApiError(400, 'invalid_receipt', `receipt is invalid: ${reason}`);
}

export function createInvalidNotificationError(reason: string): ApiError {
  return new ApiError(
    401,
    'invalid_notification',
    `Notification is not authentic: ${reason}`,
  );
}
