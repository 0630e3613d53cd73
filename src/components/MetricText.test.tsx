import {fireEvent, render, screen} from '@testing-library/react-native';
import {MetricText} from './MetricText';

function setAvailableWidth(text, width) {
  fireEvent(screen.getByText(text), 'layout', {nativeEvent: {layout: {width}}});
}

test('a live figure is one element for a screen reader', () => {
  render(<MetricText isLive label="Pace" value="4:58" unit="/km" />);

  expect(screen.getByRole('group', {name: 'Pace, 4:58 /km'})).toBeOnTheScreen();
});

test('a figure that is too wide shrinks to the available width', () => {
  render(<MetricText value="66" fontSize={100} />);

  setAvailableWidth('66', 66);

  expect(screen.getByText('66')).toHaveStyle({fontSize: 50});
});

test('a figure returns to its full size when it fits again', () => {
  render(<MetricText value="66" fontSize={100} />);
  setAvailableWidth('66', 66);

  setAvailableWidth('66', 130);

  expect(screen.getByText('66')).toHaveStyle({fontSize: 100});
});
