/** An event for one listener. Emitted without a listener, it is delivered to the next one. */
export function createLatchedEvent() {
  let currentListener: (() => void) | null = null;
  let isPending = false;

  function emit(): void {
    isPending = currentListener === null;
    currentListener?.();
  }

  function subscribe(listener: () => void): () => void {
    currentListener = listener;
    if (isPending) {
      emit();
    }
    return () => {
      if (currentListener === listener) {
        currentListener = null;
      }
    };
  }

  return {emit, subscribe};
}
