import {buildMatter} from './buildMatter.mjs';
import {DEMO_BUNDLES} from './demoBundles.mjs';

for (const {matter, outputPath} of DEMO_BUNDLES) {
  await buildMatter(matter, outputPath);
}
