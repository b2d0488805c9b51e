require('tsx/cjs');
const { getRequestListener } = require('@hono/node-server');
const { createMetroConfig } = require('@skin-diary/app/plugins/metro');
const { createDevRoutes } = require('./host/routes');

const config = createMetroConfig(__dirname);

config.server.enhanceMiddleware = (metro) => {
  const routes = createDevRoutes({ apiUrl: `http://localhost:${process.env.API_PORT || 3000}` });
  const serve = getRequestListener(routes.fetch, { overrideGlobalObjects: false });
  return (request, response, next) =>
    request.url.startsWith('/_host/') ? serve(request, response) : metro(request, response, next);
};

module.exports = config;
