import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../../scripts/projectDirectory';

/**
 * Builds the preview and serves it. A build loads several times faster than
 * the dev server's separate modules. Development mode keeps React's warnings.
 */
export async function startPreviewServer(
  port: number,
  mode: 'development' | 'production',
) {
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  const config = {
    configFile: join(PROJECT_DIRECTORY, 'dev/vite.config.mts'),
    mode,
    logLevel: 'warn',
    build: {
      outDir: join(PROJECT_DIRECTORY, `artifacts/preview-${port}`),
      minify: mode === 'production',
    },
    preview: { port, strictPort: true },
  } as const;
  await build(config);
  const server = await preview(config);
  return { url: `http://localhost:${port}`, close: () => server.close() };
}
