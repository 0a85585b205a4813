import {useMutation} from '@tanstack/react-query';

import {ApiError} from '@core/api';
import {useInterfaceLanguage} from '@core/i18n';
import {useServices} from '@core/services';

/** Has a code mailed, and resolves with the time at which another can be requested. */
export function useRequestCode() {
  const {session} = useServices();
  const language = useInterfaceLanguage();
  return useMutation({
    meta: {isErrorHandled: true},
    async mutationFn(email: string) {
      try {
        const {resendAfterSeconds} = await session.requestCode(email, language);
        return Date.now() + resendAfterSeconds * 1000;
      } catch (error) {
        // The code that was mailed a moment ago is still valid.
        if (error instanceof ApiError && error.code === 'resend_too_soon') {
          return Date.now() + (error.retryAfterSeconds ?? 0) * 1000;
        }
        throw error;
      }
    },
  });
}
