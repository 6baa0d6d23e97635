import { AxiosError } from 'axios';

/** Thrown by a route handler to make the fake respond with a refusal. */
export class Refusal extends Error {
  constructor(status, code, fields = {}) {
    super(code);
    this.response = { status, data: { error: { code, message: code, fields } }, headers: {} };
  }
}

/**
 * An in-memory fake of the server's routes, as an axios adapter. `routes` maps 'METHOD /path' to a
 * record, or to a function of `{ body, params, headers, config }` that returns one. It holds no rules.
 */
export function createFakeApi(routes) {
  const requests = [];

  async function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers, config };
    requests.push(request);
    try {
      if (!(route in routes)) throw new Refusal(404, 'not_found');
      const data =
        typeof routes[route] === 'function' ? await routes[route](request) : routes[route];
      return { status: 200, data, headers: {}, config };
    } catch (error) {
      throw new AxiosError(error.message, error.code, config, null, error.response);
    }
  }

  return {
    routes,
    adapter: handleRequest,
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
}
