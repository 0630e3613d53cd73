import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Workout} from '../../domain/workouts/workout';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {useSystemSettings} from '../../hooks/useSystemSettings';
import {Button} from '../Button';
import {Dialog, type DialogProps} from '../Dialog';
import {useStartFlow, type StartFlow, type StartPrompt} from './useStartFlow';

type DialogContent = Pick<DialogProps, 'icon' | 'title' | 'message' | 'actions'>;

function useDialogContent(prompt: StartPrompt, flow: StartFlow): DialogContent {
  const {t} = useTranslation();
  const {podLink} = useCore();
  const {openAppSettings, openBluetoothSettings} = useSystemSettings();
  const canRequestBluetooth = useAppSelector(state => state.podStatus.permission === 'requestable');
  const cancel = {label: t('common.cancel'), onPress: flow.closePrompt};
  const wait = {label: t('home.start.wait'), onPress: flow.closePrompt};
  const openSettings = {label: t('common.openSettings'), onPress: openAppSettings};

  function getContent(
    key: Exclude<StartPrompt, `${string}PodMissing`>,
    icon: DialogContent['icon'],
    actions: DialogContent['actions'],
  ) {
    return {
      icon,
      title: t(`home.start.${key}.title`),
      message: t(`home.start.${key}.message`),
      actions,
    };
  }

  switch (prompt) {
    case 'bluetoothOff':
      return getContent(prompt, 'bluetooth-off', [
        {...openSettings, onPress: openBluetoothSettings},
        cancel,
      ]);
    case 'bluetoothDenied':
      return getContent(prompt, 'bluetooth-off', [
        canRequestBluetooth
          ? {label: t('home.start.allowBluetooth'), onPress: podLink.requestPermission}
          : openSettings,
        cancel,
      ]);
    case 'bluetoothUnsupported':
      return getContent(prompt, 'bluetooth-off', [{...cancel, label: t('common.close')}]);
    case 'noPodConnected':
      return getContent(prompt, 'shoe-sneaker', [
        wait,
        {label: t('home.start.openDevice'), onPress: flow.openDevice},
      ]);
    case 'locationRefused':
      return getContent(prompt, 'map-marker-off', [
        {label: t('home.start.locationRefused.start'), onPress: flow.startWithoutLocation},
        {
          ...openSettings,
          variant: 'secondary',
          onPress() {
            flow.closePrompt();
            openAppSettings();
          },
        },
        cancel,
      ]);
    case 'leftPodMissing':
    case 'rightPodMissing':
      return {
        icon: 'shoe-sneaker',
        title: t(
          `home.start.onePodMissing.title.${prompt === 'leftPodMissing' ? 'left' : 'right'}`,
        ),
        message: t('home.start.onePodMissing.message'),
        actions: [
          {label: t('home.start.onePodMissing.start'), onPress: flow.startWithConnectedPods},
          wait,
        ],
      };
  }
}

function StartDialog({flow}: {flow: StartFlow}) {
  // The last prompt stays on screen while the dialog fades out.
  const [shownPrompt, setShownPrompt] = useState<StartPrompt>('noPodConnected');
  if (flow.prompt !== null && flow.prompt !== shownPrompt) {
    setShownPrompt(flow.prompt);
  }
  const content = useDialogContent(shownPrompt, flow);
  return (
    <Dialog
      {...content}
      isVisible={flow.prompt !== null}
      tone="warning"
      onClose={flow.closePrompt}
    />
  );
}

interface StartRunButtonProps {
  /** Null for a free run. */
  workout: Workout | null;
  label?: string;
  /** Called before another screen opens. A sheet that holds this button closes here. */
  onLeave?(): void;
}

/** Starts a run in the mode that `ModePicker` shows, after any questions about pods or location. */
export function StartRunButton({workout, label, onLeave}: StartRunButtonProps) {
  const {t} = useTranslation();
  const flow = useStartFlow(workout, onLeave);
  return (
    <>
      <Button icon="play" label={label ?? t('home.start.button')} onPress={flow.requestStart} />
      <StartDialog flow={flow} />
    </>
  );
}
