import {screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {createRunnerCore} from '../../../dev/testing/createRunnerCore';
import {actAndFlush, pressControl, renderComponent} from '../../../dev/testing/renderApp';
import {renderLiveRun} from '../../../dev/testing/renderLiveRun';
import {storeTestRun} from '../../../dev/testing/storeTestRun';
import {DeviceScreen} from '../Device/DeviceScreen';
import {HistoryScreen} from '../History/HistoryScreen';
import {HomeScreen} from '../Home/HomeScreen';
import {ProfileScreen} from '../Profile/ProfileScreen';
import {WorkoutsScreen} from '../Workouts/WorkoutsScreen';

test.each(Object.entries({HomeScreen, HistoryScreen, DeviceScreen, ProfileScreen, WorkoutsScreen}))(
  'packets do not render %s beneath Live Run',
  async (_name, CoveredScreen) => {
    const core = await createRunnerCore();
    await storeTestRun(core);
    core.recording.startRun({mode: 'outdoor', workout: null, isLocationUsed: true});
    await core.services.clock.advanceTime(10_000);
    const onRender = jest.fn();
    await renderComponent(
      core,
      <Profiler id="covered" onRender={onRender}>
        <CoveredScreen />
      </Profiler>,
    );
    onRender.mockClear();

    await actAndFlush(() => core.services.clock.advanceTime(10_000));

    expect(onRender).not.toHaveBeenCalled();
  },
);

test('a page that is swiped away does not follow the packets', async () => {
  const {runFor} = await renderLiveRun({durationS: 10});
  await pressControl('Running form', 'tab');

  await runFor(5);

  expect(screen.getByLabelText('Time, 0:10 elapsed', {hidden: true})).toBeOnTheScreen();
});

test('a page shows the current figures when it returns', async () => {
  const {runFor} = await renderLiveRun({durationS: 10});
  await pressControl('Running form', 'tab');
  await runFor(5);

  await pressControl('Main figures', 'tab');

  expect(screen.getByLabelText('Time, 0:15 elapsed')).toBeOnTheScreen();
});
