import type {KeyValueStorage} from '../../services/storage/storage';
import {createTaskQueue} from '../../utils/taskQueue';

/** AsyncStorage runs calls concurrently on Android; this wrapper completes them in call order. */
export function serializeStorage(storage: KeyValueStorage): KeyValueStorage {
  const enqueueTask = createTaskQueue();
  return {
    getMany: keys => enqueueTask(() => storage.getMany(keys)),
    setMany: entries => enqueueTask(() => storage.setMany(entries)),
    removeMany: keys => enqueueTask(() => storage.removeMany(keys)),
    getAllKeys: () => enqueueTask(() => storage.getAllKeys()),
  };
}
