/** The address of a file that scripts/copyReaderAssets.js put beside the app. */
export const readerAssetUrl = (name) =>
  new URL(`${process.env.EXPO_BASE_URL ?? ""}/reader/${name}`, window.location.href).href;

/** Left to the browser rather than the bundler, which keeps the libraries out of the launch bundle. */
export const importReaderAsset = (name) => import(/* webpackIgnore: true */ readerAssetUrl(name));
