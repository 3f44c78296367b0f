/** The `network` service, switched by `setIsOnline`. */
export function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    checkIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline(newIsOnline) {
      isOnline = newIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
