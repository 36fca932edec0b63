export async function createBrowserOcrWorker() {
  const {createWorker, OEM} = await import('tesseract.js');
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/vendor/tesseract/worker.min.js',
    corePath: '/vendor/tesseract-core',
    langPath: '/vendor/tesseract-data',
    cacheMethod: 'none',
    // A failed job rejects its promise; without a handler tesseract.js also throws globally.
    errorHandler() {},
  });
}
