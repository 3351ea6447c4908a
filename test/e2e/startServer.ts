import { startPreviewServer } from '../browser/previewServer';

export const E2E_PORT = Number(process.env.E2E_PORT ?? 5190);

/** Playwright calls the returned function after the last test. */
export default async function startServer() {
  const server = await startPreviewServer(E2E_PORT, 'production');
  return server.close;
}
