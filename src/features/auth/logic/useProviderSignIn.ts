import {useMutation} from '@tanstack/react-query';

/** `requestCredential` resolves with null if the learner cancels. */
export function useProviderSignIn<Credential>(
  requestCredential: () => Promise<Credential | null>,
  submitCredential: (credential: Credential) => Promise<void>,
) {
  return useMutation({
    meta: {isErrorHandled: true},
    // A pending mutation is polled every `gcTime` after its screen closes, and a provider may never answer.
    gcTime: Infinity,
    async mutationFn() {
      const credential = await requestCredential();
      if (credential) {
        await submitCredential(credential);
      }
    },
  });
}
