const {requireWithNode} = require('../../fakes/node/requireWithNode');

module.exports = {
  __esModule: true,
  ...requireWithNode('pdfjs-dist/legacy/build/pdf.mjs'),
};
