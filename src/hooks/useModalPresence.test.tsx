import {act, renderHook} from '@testing-library/react-native';
import {ModalDismissalContext, useModalPresence} from './useModalPresence';

function renderModals(initialName) {
  const dismissal = {endTimeMs: 0};
  return renderHook(
    name => ({
      dialog: useModalPresence(name === 'dialog'),
      sheet: useModalPresence(name === 'sheet'),
    }),
    {
      initialProps: initialName,
      wrapper: props => <ModalDismissalContext value={dismissal} {...props} />,
    },
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a modal is presented at once when no other is closing', () => {
  const {result} = renderModals('sheet');

  expect(result.current).toEqual({dialog: false, sheet: true});
});

test('a modal waits until the one that it replaces has closed', () => {
  const {result, rerender} = renderModals('sheet');

  rerender('dialog');
  expect(result.current).toEqual({dialog: false, sheet: false});

  act(() => jest.advanceTimersByTime(400));
  expect(result.current).toEqual({dialog: true, sheet: false});
});
