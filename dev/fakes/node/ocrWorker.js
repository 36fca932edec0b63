import path from 'node:path';
import {requireWithNode} from './requireWithNode';

export function createNodeOcrWorker() {
  const dataDirectory = path.dirname(
    requireWithNode.resolve('@tesseract.js-data/eng/package.json'),
  );
  const {createWorker, OEM} = requireWithNode('tesseract.js');
  return createWorker('eng', OEM.LSTM_ONLY, {
    langPath: `${dataDirectory}/4.0.0_best_int`,
    cacheMethod: 'none',
    // A failed job rejects its promise; without a handler tesseract.js also throws globally.
    errorHandler() {},
  });
}
