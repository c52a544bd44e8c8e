/**
 * Returns `startRequest(key)`, which numbers a request and returns its `acceptResponse()`. That is false once the
 * response to a later request for the same key has been accepted.
 */
export function createRequestOrder() {
  const acceptedIndexByKey = new Map();
  let requestCount = 0;

  return function startRequest(key) {
    requestCount += 1;
    const index = requestCount;

    return function acceptResponse() {
      if (index < acceptedIndexByKey.get(key)) {
        return false;
      }
      acceptedIndexByKey.set(key, index);
      return true;
    };
  };
}
