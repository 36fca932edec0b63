import {startStaticPreview} from '../../dev/preview/server.mjs';
import {ensureDemoBundles} from '../../dev/sample/demoBundles.mjs';

export default async function startPreview() {
  const [preview, demoBundles] = await Promise.all([
    startStaticPreview('development'),
    ensureDemoBundles(),
  ]);
  // Playwright's workers inherit the environment.
  process.env.PREVIEW_URL = preview.url;
  process.env.DEMO_BUNDLES = JSON.stringify(demoBundles);
  return preview.stop;
}
