import {readSavedRun, replayTrace} from '../../../dev/replay/replayTrace';
import {restartTestCore} from '../../../dev/testing/createTestCore';
import {startScriptedRun} from '../../../dev/testing/scriptedRun';
import {
  buildEvent,
  buildKill,
  buildPodEvents,
  buildTrace,
} from '../../../dev/testing/traceBuilders';
import {selectHasWriteFailure} from '../app/app.slice';

async function finishAndRead(phone) {
  await phone.getCore().recording.finishRun();
  return readSavedRun(phone);
}

describe('after a kill', () => {
  test('a launch within 10 minutes counts the gap and its distance', async () => {
    const {run} = await replayTrace(
      buildTrace([buildPodEvents({toS: 700}), buildKill(62.5, 640.5)], {stopS: 700}),
    );

    expect(run.durationS).toBeCloseTo(700, 1);
    expect(run.distanceM).toBeCloseTo(2800, 0);
  });

  test('a paused run is restored paused', async () => {
    const phone = await startScriptedRun([
      buildPodEvents(),
      buildEvent(30, {type: 'pause'}),
      buildKill(32, 50),
    ]);

    await phone.playUntil(60);

    expect(phone.getActiveRun()).toMatchObject({
      pauseReason: 'manual',
      figures: {durationS: 30, distanceM: 120},
    });
  });

  test('laps are kept', async () => {
    const {run} = await replayTrace(
      buildTrace([buildPodEvents(), buildEvent(31, {type: 'lap'}), buildKill(31.2, 50)]),
    );

    expect(run.laps.map(lap => Math.round(lap.endS))).toEqual([31, 100]);
  });

  test('a corrupt chunk costs its readings, and no distance', async () => {
    const phone = await startScriptedRun([buildPodEvents({toS: 700}), buildKill(650.5, 660.5)]);
    await phone.playUntil(655);
    phone.getCore().services.storage.rows.set(`run/${phone.getActiveRun().id}/chunk/0`, 'AAAA');

    await phone.playUntil(700);
    const {run, samples} = await finishAndRead(phone);

    expect(run.distanceM).toBeCloseTo(2800, 0);
    expect([...samples.pods[0].contactMs.slice(299, 301)]).toEqual([NaN, 240]);
  });

  test('an unreadable checkpoint stops the launch and stays stored', async () => {
    const {getCore, playUntil} = await startScriptedRun([buildPodEvents()]);
    await playUntil(10);
    getCore().services.storage.rows.set('checkpoint', '{"version":');

    const core = await restartTestCore(getCore());

    expect(core.getState().app.launchStatus).toBe('unreadable');
    expect(core.services.storage.rows.get('checkpoint')).toBe('{"version":');
  });
});

describe('after more than 10 minutes', () => {
  async function relaunchLate() {
    const phone = await startScriptedRun([buildPodEvents({toS: 1000}), buildKill(60.5, 900.5)]);
    await phone.playUntil(950);
    return phone;
  }

  test('the run is paused at its checkpoint', async () => {
    const {pauseReason, figures} = (await relaunchLate()).getActiveRun();

    expect([pauseReason, Math.round(figures.durationS), figures.distanceM]).toEqual([
      'recovery',
      60,
      240,
    ]);
  });

  test('Finish saves the run up to its checkpoint', async () => {
    const {run} = await finishAndRead(await relaunchLate());

    expect(run.distanceM).toBeCloseTo(240, 0);
  });

  test('Resume leaves the gap out', async () => {
    const phone = await relaunchLate();

    phone.getCore().recording.resumeRun();
    await phone.playUntil(1000);

    expect(phone.getActiveRun().figures.distanceM).toBeCloseTo(440, 0);
  });

  test('"I kept running" counts the gap and its distance', async () => {
    const phone = await relaunchLate();

    phone.getCore().recording.resumeRunWithGap();
    await phone.playUntil(1000);

    expect(phone.getActiveRun().figures.durationS).toBeCloseTo(1000, 1);
    expect(phone.getActiveRun().figures.distanceM).toBeCloseTo(4000, 0);
  });
});

describe('with a full disk', () => {
  async function runWithFullDisk() {
    const phone = await startScriptedRun([buildPodEvents({toS: 700}), buildKill(680.5, 690.5)]);
    await phone.playUntil(100);
    const {faults} = phone.getCore().services.storage;
    faults.areWritesFailing = true;
    await phone.playUntil(650);
    return {...phone, faults};
  }

  test('recording continues and the failure is shown', async () => {
    const phone = await runWithFullDisk();

    expect(phone.getActiveRun().figures.distanceM).toBeCloseTo(2600, 2);
    expect(selectHasWriteFailure(phone.getCore().getState())).toBe(true);
  });

  test('the next successful checkpoint stores everything that failed', async () => {
    const phone = await runWithFullDisk();

    phone.faults.areWritesFailing = false;
    await phone.playUntil(700);

    const {samples} = await finishAndRead(phone);
    expect([...samples.pods[0].contactMs.slice(0, 670)]).toEqual(new Array(670).fill(240));
  });

  test('a failed save keeps the run for a retry', async () => {
    const phone = await runWithFullDisk();
    await expect(phone.getCore().recording.finishRun()).rejects.toThrow('disk is full');

    phone.faults.areWritesFailing = false;
    await phone.playUntil(670);

    expect((await finishAndRead(phone)).run.durationS).toBe(650);
  });
});

test('recording continues when a state listener throws', async () => {
  const phone = await startScriptedRun([buildPodEvents()]);
  phone.getCore().watchState(
    state => state.recording.activeRun?.figures.distanceM,
    () => {
      throw new Error('Listener failed');
    },
  );

  await phone.playUntil(100);

  expect((await finishAndRead(phone)).run.distanceM).toBeCloseTo(400, 2);
});

describe('ending a run', () => {
  test('a double tap on Stop saves one run', async () => {
    const {getCore, playUntil} = await startScriptedRun([buildPodEvents()]);
    await playUntil(70);

    await Promise.all([getCore().recording.finishRun(), getCore().recording.finishRun()]);

    expect(getCore().getState().runs.ids).toHaveLength(1);
  });

  test('a run discarded after its row failed to be stored is not in History', async () => {
    const {getCore, playUntil} = await startScriptedRun([buildPodEvents()]);
    const {recording, services, getState, watchState} = getCore();
    await playUntil(70);
    watchState(
      state => state.runs.ids.length,
      runCount => (services.storage.faults.areWritesFailing = runCount > 0),
    );
    await expect(recording.finishRun()).rejects.toThrow('disk is full');
    services.storage.faults.areWritesFailing = false;

    await recording.discardRun();

    expect(getState().runs.ids).toEqual([]);
  });

  test('a discarded run leaves nothing in storage', async () => {
    const {getCore, playUntil} = await startScriptedRun([buildPodEvents()]);
    const {recording, services} = getCore();
    const keysBeforeRun = [...services.storage.rows.keys()].filter(key => key !== 'checkpoint');
    await playUntil(20);

    await recording.discardRun();

    expect([...services.storage.rows.keys()]).toEqual(keysBeforeRun);
  });
});
