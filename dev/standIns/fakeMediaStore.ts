import type {Clock} from '../../src/services/clock/clock';
import type {TemporaryFiles} from '../../src/services/media/media';

/** A `MediaStore` that writes to the temporary directory, and can be made slow or failing. */
export function createFakeMediaStore(files: TemporaryFiles, clock: Clock) {
  const urls = new Set<string>();

  async function simulateTransfer() {
    if (store.delayMs > 0) {
      await new Promise<void>(resolve => clock.startTimer(resolve, store.delayMs));
    }
    if (store.isFailing) {
      throw new Error('The fake MediaStore has isFailing set');
    }
  }

  const store = {
    /** `delayMs` and `isFailing` apply to `put` and `get`. */
    delayMs: 0,
    isFailing: false,
    listUrls: () => [...urls],
    async put(localUri: string) {
      await simulateTransfer();
      const url = await files.copyFile(localUri);
      urls.add(url);
      return {url};
    },
    async get(url: string) {
      await simulateTransfer();
      return files.copyFile(url);
    },
    async remove(url: string) {
      urls.delete(url);
      await files.removeFile(url);
    },
  };
  return store;
}
