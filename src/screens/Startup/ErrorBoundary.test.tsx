import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import * as format from '../../domain/units/format';

/** Starts a run, and makes Live run throw on its next render. */
async function startRunWithRenderError() {
  const app = await renderApp('no-runs');
  await fireEvent.press(await screen.findByRole('tab', {name: 'Run'}));
  await fireEvent.press(await screen.findByRole('radio', {name: 'Indoor'}));
  await fireEvent.press(screen.getByRole('button', {name: 'Start'}));
  await screen.findByRole('button', {name: 'Pause'});
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const formatPace = jest.spyOn(format, 'formatPace').mockImplementation(() => {
    throw new Error('render failed');
  });
  await app.advanceSeconds(2.5);
  await screen.findByText('We couldn’t show that screen');
  formatPace.mockRestore();
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('the run keeps recording after a render error', async () => {
  const app = await startRunWithRenderError();

  await app.advanceSeconds(10);

  expect(app.getAccount().store.getState().liveRun).toMatchObject({
    state: 'recording',
    sample: {t: 12},
  });
});

test('the error screen leads back to Live run', async () => {
  await startRunWithRenderError();

  await fireEvent.press(screen.getByRole('button', {name: 'Back to Instep'}));

  expect(await screen.findByRole('button', {name: 'Pause'})).toBeOnTheScreen();
});
