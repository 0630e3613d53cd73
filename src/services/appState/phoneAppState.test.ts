import {createPhoneAppState} from './phoneAppState';

test('only the background state counts as leaving the foreground', () => {
  let notifyListener;
  const appState = {
    currentState: 'active',
    addEventListener: (_type, listener) => (notifyListener = listener),
  };
  const changes = [];
  createPhoneAppState(appState).subscribe(isForeground => changes.push(isForeground));

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) {
    appState.currentState = state;
    notifyListener(state);
  }

  expect(changes).toEqual([false, true]);
});
