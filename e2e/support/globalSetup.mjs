import {startStaticPreview} from '../../dev/preview/server.mjs';

export default async function startPreview() {
  const preview = await startStaticPreview('development');
  // Playwright's workers inherit the environment.
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
