import { createRoutes } from './app.ts';

export function createOpenApiDocument() {
  const routes = createRoutes();
  routes.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
  });
  return routes.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Spanwise API', version: '1.0.0' },
  });
}
