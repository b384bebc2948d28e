import {screen} from '@testing-library/react-native';
import {renderApp} from '../dev/testing/renderApp';

test('a fresh install opens on sign-in', async () => {
  await renderApp(null);

  expect(await screen.findByRole('button', {name: 'Send sign-in code'})).toBeOnTheScreen();
});

test('a signed-in runner without runs opens on the empty Home', async () => {
  await renderApp('no-runs');

  expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
});
