import {screen} from '@testing-library/react-native';
import {createTestCore} from '../../dev/testing/createTestCore';
import {pressControl, renderApp} from '../../dev/testing/renderApp';

test('pressing a tab selects it', async () => {
  await renderApp(await createTestCore(), 'Home');

  await pressControl('Profile', 'tab');

  expect(screen.getByRole('tab', {name: 'Profile'})).toBeSelected();
});
