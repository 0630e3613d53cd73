import {fireEvent, screen} from '@testing-library/react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {Circle} from 'react-native-svg';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {renderComponent} from '../../../dev/testing/renderApp';
import {CHART_KIT_PADDING} from './ChartLines';
import {TimeChart} from './TimeChart';

const PLOT_WIDTH = 200;
const LINE_COLOR = '#123456';

async function renderChart(props = {}) {
  await renderComponent(
    await createTestCore(),
    <TimeChart
      lines={[{values: [160, 170, null, 175, 180], color: LINE_COLOR}]}
      durationS={600}
      minSpan={10}
      label="Cadence"
      unit="spm"
      formatValue={String}
      {...props}
    />,
  );
  fireEvent(screen.getByTestId('chart-plot'), 'layout', {
    nativeEvent: {layout: {width: PLOT_WIDTH}},
  });
}

function tapChart(locationX) {
  const event = {nativeEvent: {locationX, pageX: locationX + 70}};
  fireEvent(screen.getByTestId('chart-touch-area'), 'responderGrant', event);
  fireEvent(screen.getByTestId('chart-touch-area'), 'responderRelease', event);
}

function getLinePath() {
  return screen.UNSAFE_getByType(LineChart).findAllByProps({stroke: LINE_COLOR})[0].props.d;
}

it('shows the value and time under a tap', async () => {
  await renderChart();

  tapChart(PLOT_WIDTH / 4);

  expect(screen.getByRole('img')).toHaveTextContent(/170 spm2:30/);
});

it('says that a gap has no data', async () => {
  await renderChart();

  tapChart(PLOT_WIDTH / 2);

  expect(screen.getByText('No data')).toBeOnTheScreen();
});

it('names both lines in the readout', async () => {
  await renderChart({
    lines: [
      {values: [160, 170], color: 'blue', label: 'L'},
      {values: [162, 172], color: 'purple', label: 'R'},
    ],
  });

  tapChart(PLOT_WIDTH);

  expect(screen.getByText('L 170 · R 172 spm')).toBeOnTheScreen();
});

it('breaks the line at a gap', async () => {
  await renderChart();

  expect(getLinePath().match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

it('draws a dot for a value between two gaps', async () => {
  await renderChart({lines: [{values: [160, 165, null, 170, null], color: LINE_COLOR}]});

  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
});

it('draws the line from corner to corner of the plot that the labels assume', async () => {
  await renderChart();
  const {top, left, bottom} = CHART_KIT_PADDING;
  const {height} = screen.UNSAFE_getByType(LineChart).props;

  const numbers = getLinePath()
    .match(/[\d.]+/g)
    .map(Number);

  expect([...numbers.slice(0, 2), ...numbers.slice(-2)]).toEqual([
    left,
    height - bottom,
    left + PLOT_WIDTH,
    top,
  ]);
});

it('takes no touches when static', async () => {
  await renderChart({isStatic: true});

  expect(screen.queryByTestId('chart-touch-area')).toBeNull();
});
