export default async function registerSystemRoutes(server) {
  server.addUseCase('GET /health', () => null, {
    summary: 'Check that the server is running',
    access: {isPublic: true},
    rateLimit: false,
    statusCode: 204,
  });
  server.addUseCase('GET /openapi.json', () => server.swagger(), {
    summary: 'Read the OpenAPI document',
    access: {isPublic: true},
  });
}
