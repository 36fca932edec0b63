import {createSerialQueue} from 'domain/serialQueue';
import {recognizePage} from './recognizePage';

/**
 * Recognizes one page at a time. Native calls cannot be cancelled, so a page continues after the
 * saga that started it is cancelled, and after its workspace closes. Sagas get this object from
 * their context.
 */
export function createPageRecognizer(services) {
  const {fileSystem} = services;
  const imageDirectory = `${fileSystem.cacheDirectory}/ocrImages`;
  const {runInOrder, waitUntilIdle} = createSerialQueue();

  return {
    recognizePage: source =>
      runInOrder(() => recognizePage(services, source, imageDirectory)),
    waitUntilIdle,
    /** Removes the images of a page during which the app ended. */
    removeImages: () => runInOrder(() => fileSystem.remove(imageDirectory)),
  };
}
