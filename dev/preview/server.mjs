import {once} from 'node:events';
import {existsSync, readdirSync} from 'node:fs';
import {createServer} from 'node:http';
import {promisify} from 'node:util';
import sirv from 'sirv';
import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import {resolveProjectPath} from './paths.mjs';
import {createWebpackConfig} from './webpackConfig.mjs';

const HOST = '127.0.0.1';
const DEMO_DIRECTORY = '.cache/demo';

// Workers, WebAssembly and data files come from node_modules, so the preview needs no network.
const STATIC_DIRECTORIES = {
  '/vendor/pdfjs': 'node_modules/pdfjs-dist',
  '/vendor/sql.js': 'node_modules/sql.js/dist',
  '/vendor/tesseract': 'node_modules/tesseract.js/dist',
  '/vendor/tesseract-core': 'node_modules/tesseract.js-core',
  '/vendor/tesseract-data':
    'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
  '/fonts': 'src/assets/fonts',
  '/sample': 'src/assets/sample',
  '/demo': DEMO_DIRECTORY,
  '': 'dev/preview/public',
};

function listDemoBundles() {
  const directory = resolveProjectPath(DEMO_DIRECTORY);
  return existsSync(directory)
    ? readdirSync(directory).filter(name => name.endsWith('.adduce'))
    : [];
}

function createStaticMiddleware(environment) {
  const mounts = Object.entries(STATIC_DIRECTORIES).map(
    ([prefix, directory]) => ({
      prefix,
      serve: sirv(resolveProjectPath(directory), {dev: true, etag: true}),
    }),
  );
  return (request, response, next) => {
    const {url} = request;
    if (url === '/environment.json') {
      response.setHeader('Content-Type', 'application/json');
      response.end(
        JSON.stringify({...environment, demoBundleNames: listDemoBundles()}),
      );
      return;
    }
    const mount =
      mounts.find(({prefix}) => url.startsWith(`${prefix}/`)) ?? mounts.at(-1);
    request.url = url.slice(mount.prefix.length);
    mount.serve(request, response, next);
  };
}

async function buildPreview(config) {
  const compiler = webpack(config);
  const stats = await promisify(compiler.run).call(compiler);
  await promisify(compiler.close).call(compiler);
  if (stats.hasErrors()) {
    throw new Error(`preview build failed:\n${stats.toString('errors-only')}`);
  }
}

/** Builds the preview once and serves it on a free port. Returns `{url, stop}`. */
export async function startStaticPreview(mode) {
  const config = createWebpackConfig(mode);
  await buildPreview(config);
  const serveStaticFiles = createStaticMiddleware({serverUrl: null});
  const serveBuild = sirv(config.output.path, {dev: true, etag: true});
  const server = createServer((request, response) =>
    serveStaticFiles(request, response, () => serveBuild(request, response)),
  );
  await once(server.listen(0, HOST), 'listening');
  return {
    url: `http://${HOST}:${server.address().port}`,
    async stop() {
      server.closeAllConnections();
      await promisify(server.close).call(server);
    },
  };
}

/** Serves the preview on `port` and reloads it when a source file changes. Returns `{url, stop}`. */
export async function startWatchingPreview({port, environment}) {
  const compiler = webpack(createWebpackConfig('development'));
  const server = new WebpackDevServer(
    {
      host: HOST,
      port,
      hot: false,
      static: false,
      setupExitSignals: false,
      client: {logging: 'error', overlay: {runtimeErrors: false}},
      setupMiddlewares: middlewares => [
        ...middlewares,
        createStaticMiddleware(environment),
      ],
    },
    compiler,
  );
  await server.start();
  await new Promise(resolve => server.middleware.waitUntilValid(resolve));
  return {
    url: `http://${HOST}:${port}`,
    async stop() {
      await server.stop();
      await promisify(compiler.close).call(compiler);
    },
  };
}
