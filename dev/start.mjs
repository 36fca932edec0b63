import {Command} from 'commander';
import {startWatchingPreview} from './preview/server.mjs';
import {ensureDemoBundles} from './sample/demoBundles.mjs';
import {startServer} from './startServer.mjs';

const options = new Command('npm run dev --')
  .option('--port <port>', 'port of the preview', '3000')
  .option('--server-port <port>', 'port of the Go server', '8787')
  .option('--no-server', 'use the in-memory backend instead of the Go server')
  .parse()
  .opts();

async function startSeededServer(bundlePaths) {
  console.log('Starting the server…');
  try {
    return await startServer(
      [
        `-port=${options.serverPort}`,
        ...bundlePaths.map(path => `-bundle=${path}`),
      ],
      console.log,
    );
  } catch (error) {
    console.error(
      `The server did not start (${error.message}).\nThe preview uses the in-memory backend instead.`,
    );
    return null;
  }
}

const demoBundles = await ensureDemoBundles();
const server = options.server
  ? await startSeededServer([demoBundles.editable, demoBundles.encrypted])
  : null;
console.log('Building the preview…');
const preview = await startWatchingPreview({
  port: Number(options.port),
  environment: {serverUrl: server?.url ?? null},
});
console.log(`\nAdduce preview: ${preview.url}\n`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    await Promise.all([preview.stop(), server?.stop()]);
    process.exit();
  });
}
