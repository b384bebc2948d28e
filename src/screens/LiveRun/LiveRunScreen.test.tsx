import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {renderApp} from '../../../dev/testing/renderApp';

async function startOutdoorRun() {
  const app = await renderApp('no-runs');
  await fireEvent.press(await screen.findByRole('tab', {name: 'Run'}));
  await fireEvent.press(await screen.findByRole('radio', {name: 'Pace Coach'}));
  await app.advanceSeconds(3);
  await fireEvent.press(screen.getByRole('button', {name: 'Start'}));
  await screen.findByRole('button', {name: 'Pause'});
  return app;
}

test('the back button of Android leaves the run recording on screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await startOutdoorRun();

  const isHandled = await act(async () =>
    addListener.mock.calls.some(([, listener]) => listener()),
  );

  expect(isHandled).toBe(true);
  expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  expect(app.getAccount().store.getState().liveRun.state).toBe('recording');
});

test('a screen reader finishes the run without holding', async () => {
  await startOutdoorRun();

  await fireEvent(screen.getByRole('button', {name: 'Hold to finish'}), 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });

  expect(await screen.findByText('Discard?')).toBeOnTheScreen();
});

test('a double tap in VoiceOver finishes the run', async () => {
  await startOutdoorRun();

  await fireEvent(screen.getByRole('button', {name: 'Hold to finish'}), 'accessibilityTap');

  expect(await screen.findByText('Discard?')).toBeOnTheScreen();
});

test('a failed save reuses the modal that is open', async () => {
  const app = await startOutdoorRun();
  jest.spyOn(app.getAccount().library, 'finishRun').mockRejectedValue(new Error('disk is full'));
  await fireEvent(screen.getByRole('button', {name: 'Hold to finish'}), 'accessibilityAction');
  const modal = await screen.findByLabelText('Discard?');

  await fireEvent.press(screen.getByRole('button', {name: 'Keep run'}));

  expect((await screen.findByLabelText('We couldn’t save your run')) === modal).toBe(true);
});

test('no scroll view captures a tap in the treadmill sheet while the keyboard is open', async () => {
  const app = await renderApp('no-runs');
  await fireEvent.press(await screen.findByRole('tab', {name: 'Run'}));
  await fireEvent.press(await screen.findByRole('radio', {name: 'Indoor'}));
  await app.advanceSeconds(3);
  await fireEvent.press(screen.getByRole('button', {name: 'Start'}));
  await fireEvent.press(await screen.findByRole('button', {name: 'Match treadmill speed'}));

  const tapModes = [];
  for (let node = screen.getByRole('button', {name: 'Match speed'}); node; node = node.parent) {
    if (node.type === 'RCTScrollView') {
      tapModes.push(node.props.keyboardShouldPersistTaps);
    }
  }

  expect(tapModes).toEqual(['handled', 'handled']);
});

test('mute outlasts the activity while the run goes on', async () => {
  const app = await startOutdoorRun();
  await fireEvent.press(screen.getByRole('button', {name: 'Mute speech'}));

  await screen.unmount();

  expect(app.getAccount().store.getState().cue.isMuted).toBe(true);
});

test('mute ends with the run', async () => {
  const app = await startOutdoorRun();
  await fireEvent.press(screen.getByRole('button', {name: 'Mute speech'}));

  await fireEvent(screen.getByRole('button', {name: 'Hold to finish'}), 'accessibilityAction');
  await fireEvent.press(await screen.findByRole('button', {name: 'Discard run'}));
  await screen.findByText('New run');

  expect(app.getAccount().store.getState().cue.isMuted).toBe(false);
});
