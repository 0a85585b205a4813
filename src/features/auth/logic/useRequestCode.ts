import {
  LONG_SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';

import {ApiError} from '@core/api';
import {useInterfaceLanguage} from '@core/i18n';
import {useServices} from '@core/services';

/** These refusals mean that the code in the latest mail is still valid. */
const CODE_LENGTHS_BY_ERROR: Record<string, number> = {
  resend_too_soon: SIGN_IN_CODE_LENGTH,
  too_many_codes: LONG_SIGN_IN_CODE_LENGTH,
};

function describeCode(codeLength: number, resendAfterSeconds: number) {
  return {codeLength, resendAt: Date.now() + resendAfterSeconds * 1000};
}

/** Has a code mailed, and resolves with its length and the time at which another can be requested. */
export function useRequestCode() {
  const {session} = useServices();
  const language = useInterfaceLanguage();
  return useMutation({
    meta: {isErrorHandled: true},
    async mutationFn(email: string) {
      try {
        const receipt = await session.requestCode(email, language);
        return describeCode(receipt.codeLength, receipt.resendAfterSeconds);
      } catch (error) {
        if (error instanceof ApiError) {
          const codeLength = CODE_LENGTHS_BY_ERROR[error.code];
          if (codeLength) {
            return describeCode(codeLength, error.retryAfterSeconds ?? 0);
          }
        }
        throw error;
      }
    },
  });
}
