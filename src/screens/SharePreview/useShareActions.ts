import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {showToast} from '../../components/Toast';
import {throwIfAborted, type TaskControl} from '../../core/share/fileTask';
import {
  cleanUpSharedFiles,
  createShareImage,
  isWithinChatAppLimit,
  requestAlbumAccess,
  sendShareImage,
  type ImageDestination,
  type ShareImage,
} from '../../core/share/share.thunks';
import type {Run} from '../../domain/runs/run';
import {useCancellableTask} from '../../hooks/useCancellableTask';
import {useCore} from '../../hooks/useCore';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import type {ChatApp} from '../../services/media/media';
import type {ImageSegment} from './image/listImageSegments';

/** `chatApp` lets the user pick an app. */
export type ShareAction = ImageDestination | 'chatApp';
export type SharePrompt = 'permission' | 'tooLarge' | 'chatApps';

/** Creates the image for the first action, and reuses it for as long as `segments` is the same. */
export function useShareActions(run: Run, segments: ImageSegment[]) {
  const {t} = useTranslation();
  const {dispatch, services} = useCore();
  const {state, startTask, cancelTask} = useCancellableTask('share-image');
  const [segmentViews] = useState(() => new Map<string, View | null>());
  const [prompt, setPrompt] = useState<SharePrompt | null>(null);
  const [chatApps, setChatApps] = useState<ChatApp[]>([]);
  const [lastAction, setLastAction] = useState<ShareAction>('chatApp');
  const cache = useRef<{segments: ImageSegment[]; image: ShareImage} | null>(null);
  const guardTap = useDoubleTapGuard();

  useEffect(() => () => void dispatch(cleanUpSharedFiles()), [dispatch]);

  function captureSegment(key: string) {
    const view = segmentViews.get(key);
    if (!view) {
      throw new Error(`Share image segment "${key}" is not mounted`);
    }
    return services.media.viewCapture.captureView(view);
  }

  async function getImage(control: TaskControl) {
    if (cache.current?.segments !== segments) {
      cache.current = null;
      const captures = segments.map(segment => () => captureSegment(segment.key));
      const image = await dispatch(createShareImage(run, captures, control));
      throwIfAborted(control.signal);
      cache.current = {segments, image};
    }
    control.onProgress(1);
    return cache.current.image;
  }

  async function saveToAlbum(control: TaskControl) {
    if (!(await dispatch(requestAlbumAccess()))) {
      setPrompt('permission');
      return;
    }
    await dispatch(sendShareImage(await getImage(control), 'album', control.signal));
    showToast(t('share.saved'));
  }

  async function chooseChatApp(image: ShareImage, signal: AbortSignal) {
    const installedApps = await services.media.sharing.listChatApps();
    throwIfAborted(signal);
    if (installedApps === null) {
      await dispatch(sendShareImage(image, 'shareSheet', signal));
    } else {
      setChatApps(installedApps);
      setPrompt('chatApps');
    }
  }

  async function shareImage(action: Exclude<ShareAction, 'album'>, control: TaskControl) {
    const image = await getImage(control);
    if (action !== 'shareSheet' && !isWithinChatAppLimit(image)) {
      setPrompt('tooLarge');
    } else if (action === 'chatApp') {
      await chooseChatApp(image, control.signal);
    } else {
      await dispatch(sendShareImage(image, action, control.signal));
    }
  }

  function runAction(action: ShareAction) {
    void startTask(control => {
      setPrompt(null);
      setLastAction(action);
      return action === 'album' ? saveToAlbum(control) : shareImage(action, control);
    });
  }

  function startAction(action: ShareAction) {
    if (action === 'album') {
      // Saving an existing image can end between the two taps of a double tap.
      guardTap(() => runAction(action));
    } else {
      runAction(action);
    }
  }

  return {
    segmentViews,
    state,
    lastAction,
    startAction,
    cancelAction: cancelTask,
    prompt,
    chatApps,
    closePrompt: () => setPrompt(null),
  };
}

export type ShareActions = ReturnType<typeof useShareActions>;
