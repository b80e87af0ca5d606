import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

async function readApiUrl(serverProcess) {
  for await (const line of createInterface({ input: serverProcess.stdout })) {
    if (line.startsWith('API: ')) {
      return line.slice('API: '.length);
    }
  }
  throw new Error('The development server exited before it printed its URL');
}

/** Starts the server's dev entry on a free port and a temporary database. */
export async function startApiServer() {
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', '--temporary-database'],
    {
      cwd: 'server',
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'silent',
        COACH_BASE_URL: undefined,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  return {
    url: await readApiUrl(serverProcess),
    async close() {
      serverProcess.kill();
      await once(serverProcess, 'exit');
    },
  };
}

/** Serves the built preview on a free port, with /api forwarded to `apiUrl`. */
export async function startPreviewServer(apiUrl: string) {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir: 'build/preview' },
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: {
        '/api': { target: apiUrl, rewrite: url => url.replace('/api', '') },
      },
    },
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}
