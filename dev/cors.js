const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Lets the browser build, which runs on another port, call the API. A phone needs no CORS. */
export function allowLoopbackOrigins(httpServer) {
  httpServer.prependListener('request', (req, res) => {
    if (!LOOPBACK_ORIGIN_PATTERN.test(req.headers.origin)) return;
    res.setHeader('Access-Control-Allow-Origin', req.headers.origin);
    res.setHeader('Access-Control-Allow-Methods', '*');
    res.setHeader('Access-Control-Allow-Headers', 'Authorization, *');
    res.setHeader('Access-Control-Expose-Headers', '*');
    res.setHeader('Access-Control-Max-Age', '7200');
  });
}
