/** Returns `{ method, path, isPublic, roles, bodySchema, querySchema, … }` for each route. */
export function listRoutes(router) {
  return router.stack.map(({ route }) =>
    Object.assign(
      { method: route.stack[0].method.toUpperCase(), path: route.path },
      ...route.stack.map((layer) => layer.handle.declaration)
    )
  );
}

export function assertAccessDeclared(routes) {
  const route = routes.find(({ isPublic, roles }) => !isPublic && !roles);
  if (route) {
    throw new Error(`${route.method} ${route.path} must use allowRoles() or allowAnyone().`);
  }
}

/** Declares the media types of a route that does not respond with JSON, for the API description. */
export const declareResponseType = (...mediaTypes) =>
  Object.assign((req, res, next) => next(), { declaration: { responseType: mediaTypes } });
