import {startWatchingPreview} from './preview/server.mjs';

const preview = await startWatchingPreview({
  port: Number(process.env.PREVIEW_PORT ?? 3000),
  environment: {serverUrl: null},
});
console.log(`Adduce preview: ${preview.url}`);
