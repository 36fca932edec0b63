// Jest replaces `require` and `node:module` with its own registry, which cannot load an ES module
// that imports a worker at run time. Node's loader can, and keeps one copy for the whole process.
export const requireWithNode = process
  .getBuiltinModule('node:module')
  .createRequire(import.meta.url);
