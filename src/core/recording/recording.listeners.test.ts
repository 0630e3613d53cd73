import {startScriptedRun} from '../../../dev/testing/scriptedRun';
import {buildPodEvents} from '../../../dev/testing/traceBuilders';

async function runUntil(timeS, options = {}) {
  const phone = await startScriptedRun([buildPodEvents()], options);
  phone.clock.setTimersSuspended(true);
  await phone.playUntil(timeS);
  return {...phone, ...phone.getCore().services};
}

test('the ongoing notification follows the run without JS timers', async () => {
  const {notifications} = await runUntil(65);

  expect(notifications.ongoingNotification).toEqual({
    title: 'Recording your run',
    body: '0.26 km · 1:05',
    actions: [
      {id: 'pause', label: 'Pause'},
      {id: 'lap', label: 'Lap'},
    ],
    isLocationUsed: false,
  });
});

test('an outdoor run asks for the location service type', async () => {
  const {notifications} = await runUntil(1, {mode: 'outdoor'});

  expect(notifications.ongoingNotification.isLocationUsed).toBe(true);
});

test('Pause on the notification pauses the run', async () => {
  const {notifications, getActiveRun} = await runUntil(10);

  notifications.pressAction('pause');

  expect(getActiveRun().phase).toBe('paused');
});

test('Lap on the notification ends the lap', async () => {
  const {notifications, getActiveRun} = await runUntil(10);

  notifications.pressAction('lap');

  expect(getActiveRun().figures.previousLap).toEqual({
    number: 1,
    durationS: 10,
    distanceM: 40,
    paceSPerKm: 250,
  });
});

test('the notification goes when the run is saved', async () => {
  const {notifications, getCore, playUntil} = await runUntil(65);

  await getCore().recording.finishRun();
  await playUntil(66);

  expect(notifications.ongoingNotification).toBeNull();
});

test('a failed write in the background raises one notice', async () => {
  const {notifications, appState, storage, playUntil} = await runUntil(10);
  appState.setForeground(false);

  storage.faults.areWritesFailing = true;
  await playUntil(60);

  expect(notifications.notices.map(notice => notice.title)).toEqual([
    'Your run is not being saved',
  ]);
});
