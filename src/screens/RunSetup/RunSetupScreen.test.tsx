import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';

async function openRunSetup() {
  const app = await renderApp('no-runs');
  await fireEvent.press(await screen.findByRole('tab', {name: 'Run'}));
  await waitFor(() => expect(app.standIns.locationSource.isWatched()).toBe(true));
  return app;
}

test.each([
  ['tab', 'Home'],
  ['radio', 'Indoor'],
])('GPS stops when the runner presses the %s %s', async (role, name) => {
  const {standIns} = await openRunSetup();

  await fireEvent.press(screen.getByRole(role, {name}));

  await waitFor(() => expect(standIns.locationSource.isWatched()).toBe(false));
});

test('Pace Coach says when it has no suggestion', async () => {
  await openRunSetup();

  await fireEvent.press(screen.getByRole('radio', {name: 'Pace Coach'}));

  expect(await screen.findByText(/^No suggestion yet/)).toBeOnTheScreen();
});

test('a run starts when the runner refuses notifications', async () => {
  const {standIns, advanceSeconds} = await openRunSetup();
  standIns.permissions.promptAnswers.notifications = 'denied';
  await advanceSeconds(3);

  await fireEvent.press(screen.getByRole('button', {name: 'Start'}));

  expect(await screen.findByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  expect(standIns.permissions.statuses.notifications).toBe('denied');
});
