import { AxiosError } from 'axios';

/** Answers the app's requests in Jest. A route that is not set is unreachable. */
export class FakeServer {
  requests = [];
  routes = new Map();
  socketListener;

  /** `route` is like `POST /ai/jobs`. `reply` is a body, or a function from the request to one. */
  setRoute(route, reply, status = 200) {
    this.routes.set(route, { reply, status });
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  pushSocketMessage(value) {
    this.socketListener(JSON.stringify(value));
  }

  openSocket = (_url, _token, onMessage) => {
    this.socketListener = onMessage;
    return () => (this.socketListener = undefined);
  };

  httpAdapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      body,
      params: config.params,
      headers: config.headers,
    };
    this.requests.push(request);
    if (!this.routes.has(route)) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { reply, status } = this.routes.get(route);
    const data = typeof reply === 'function' ? await reply(request) : reply;
    const response = { status, data, config, headers: {} };
    if (status >= 400) {
      throw new AxiosError(
        'Bad response',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
}
