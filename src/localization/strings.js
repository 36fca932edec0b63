import app from './en/app';
import bundleImport from './en/bundleImport';
import common from './en/common';
import markup from './en/markup';
import matter from './en/matter';
import matters from './en/matters';
import viewer from './en/viewer';

export default {
  app,
  bundleImport,
  common,
  markup,
  matter,
  matters,
  viewer,
};
