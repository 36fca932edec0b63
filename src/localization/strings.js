import app from './en/app';
import common from './en/common';
import matter from './en/matter';

export default {
  app,
  common,
  matter,
};
