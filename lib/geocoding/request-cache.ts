interface RequestCache<T> {
  /** Returns the pending or resolved request for `key`, or starts one. A rejection is not kept. */
  getOrRequest(key: string, startRequest: () => Promise<T>): Promise<T>;
}

/** Keeps the `capacity` most recently used requests. */
export function createRequestCache<T>(capacity: number): RequestCache<T> {
  const requests = new Map<string, Promise<T>>();

  return {
    getOrRequest(key, startRequest) {
      const request = requests.get(key) ?? startRequest();
      // A Map iterates in insertion order, so reinserting `key` marks it as the most recent.
      requests.delete(key);
      requests.set(key, request);
      const [oldestKey] = requests.keys();
      if (requests.size > capacity && oldestKey !== undefined) requests.delete(oldestKey);
      request.catch(() => requests.delete(key));
      return request;
    },
  };
}
