import {fileURLToPath} from 'node:url';
import webpack from 'webpack';
import {resolveProjectPath, ROOT_DIRECTORY} from './paths.mjs';

// Packages that are published as JSX or Flow, or that contain worklets.
const TRANSFORMED_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|toast-message)|@react-native\/assets-registry)\//;

/** @param {'development' | 'production'} mode */
export function createWebpackConfig(mode) {
  const isDevelopment = mode === 'development';
  return {
    mode,
    context: ROOT_DIRECTORY,
    entry: {
      app: './dev/preview/index.js',
      controls: './dev/preview/controls/index.js',
    },
    output: {
      path: resolveProjectPath(`.cache/preview/${mode}`),
      publicPath: '/',
    },
    cache: {
      type: 'filesystem',
      cacheDirectory: resolveProjectPath('.cache/webpack'),
      buildDependencies: {
        config: [
          fileURLToPath(import.meta.url),
          resolveProjectPath('babel.config.js'),
        ],
      },
    },
    devtool: isDevelopment && 'cheap-source-map',
    optimization: {minimize: false},
    performance: false,
    stats: 'errors-warnings',
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      // Libraries have .web.js files; the project has none.
      extensions: ['.web.js', '.js', '.json'],
    },
    module: {
      // Importing a name that a module does not export is an error, not a warning.
      parser: {javascript: {exportsPresence: 'error'}},
      rules: [
        {test: /\.m?js$/, resolve: {fullySpecified: false}},
        {test: /node_modules.*\.m?js$/, parser: {exportsPresence: false}},
        {
          test: /\.js$/,
          include: [
            resolveProjectPath('src'),
            resolveProjectPath('dev'),
            TRANSFORMED_PACKAGES,
          ],
          loader: 'babel-loader',
          options: {
            cwd: ROOT_DIRECTORY,
            envName: mode,
            // Keeps the `webpackIgnore` comment.
            comments: true,
            // Reanimated ships CommonJS files among its ES modules.
            sourceType: 'unambiguous',
            presets: [
              [
                'module:@react-native/babel-preset',
                {dev: isDevelopment, disableImportExportTransform: true},
              ],
            ],
            plugins: [
              ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
            ],
          },
        },
        {test: /\.svg$/, loader: '@svgr/webpack', options: {native: true}},
        {test: /\.(png|ttf)$/, type: 'asset/resource'},
      ],
    },
    plugins: [new webpack.DefinePlugin({__DEV__: isDevelopment})],
  };
}
