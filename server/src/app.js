import express from 'express';

export function createApp(context) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.get('/health', (request, response) => response.status(204).end());
  return app;
}
