function createEmitter() {
  const listeners = new Set();
  return {
    emitValue: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createFakeAppState() {
  const { emitValue, subscribe } = createEmitter();
  let isForeground = true;
  return {
    subscribe,
    isActive: () => isForeground,
    setActive(isActive) {
      isForeground = isActive;
      emitValue(isActive);
    },
  };
}

export function createFakeNetwork() {
  const { emitValue, subscribe } = createEmitter();
  const network = {
    subscribe,
    isConnected: true,
    isOnline: async () => network.isConnected,
    setOnline(isOnline) {
      network.isConnected = isOnline;
      emitValue(isOnline);
    },
  };
  return network;
}

export function createFakeHttpClient() {
  const httpClient = {
    requests: [],
    result: { status: 200 },
    async sendRequest(request) {
      httpClient.requests.push(request);
      return httpClient.result;
    },
  };
  return httpClient;
}

export function createFakePaidStatusStore() {
  let isPaid = false;
  return {
    readIsPaid: async () => isPaid,
    async writeIsPaid(value) {
      isPaid = value;
    },
  };
}
