import app from './en/app';
import common from './en/common';
import matter from './en/matter';
import viewer from './en/viewer';

export default {
  app,
  common,
  matter,
  viewer,
};
