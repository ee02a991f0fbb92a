// axios looks for XMLHttpRequest once, when it loads. Import this module first.

type Listener = (event: object) => void;

type FakeResponse = {
  status: number;
  headers?: Record<string, string>;
  body?: string | ArrayBuffer;
};

const createProgressTarget = () => {
  const listeners = new Map<string, Listener>();
  return {
    addEventListener: (type: string, listener: Listener) => {
      listeners.set(type, listener);
    },
    removeEventListener: (type: string) => {
      listeners.delete(type);
    },
    emitProgress: (loaded: number, total: number) =>
      listeners.get('progress')?.({ loaded, total, lengthComputable: true }),
  };
};

const createFakeRequest = () => {
  let responseHeaders: Record<string, string> = {};

  const request = {
    ...createProgressTarget(),
    upload: createProgressTarget(),
    method: '',
    url: '',
    headers: {} as Record<string, string>,
    body: null as unknown,
    isAborted: false,
    onloadend: null as Listener | null,
    onerror: null as Listener | null,

    open: (method: string, url: string) => {
      Object.assign(request, { method, url });
    },
    setRequestHeader: (name: string, value: string) => {
      request.headers[name.toLowerCase()] = value;
    },
    send: (body: unknown) => {
      request.body = body;
      sendRequest(request);
    },
    abort: () => {
      request.isAborted = true;
    },
    getAllResponseHeaders: () =>
      Object.entries(responseHeaders)
        .map(([name, value]) => `${name}: ${value}`)
        .join('\r\n'),

    emitResponse: ({ status, headers = {}, body = '' }: FakeResponse) => {
      responseHeaders = headers;
      Object.assign(request, { status, response: body, responseText: body });
      request.onloadend?.({});
    },
    emitNetworkError: () => request.onerror?.({}),
  };
  return request;
};

/** Called synchronously with each request that is sent. */
export const sendRequest = jest.fn();

export const getLastRequest = (): ReturnType<typeof createFakeRequest> =>
  sendRequest.mock.lastCall[0];

Object.assign(globalThis, { XMLHttpRequest: jest.fn(createFakeRequest) });
