import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';

const DAY_MS = 86_400_000;

test('old runs give no score, and Home still shows the last of them', async () => {
  await renderApp('long-break');

  expect(
    await screen.findByRole('button', {name: 'Running Health: no recent runs'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Last run · 31 Aug')).toBeOnTheScreen();
});

test('the week starts again on Monday while Home stays open', async () => {
  const {standIns, advanceSeconds} = await renderApp('two-runs');
  expect(await screen.findByTestId('week-distance')).not.toHaveTextContent('0.0');

  standIns.clock.shiftWallTime(4 * DAY_MS);
  await advanceSeconds(30);

  expect(await screen.findByText('0.0')).toBeOnTheScreen();
});

test('a failed read offers Retry, which restores Home', async () => {
  const {getAccount} = await renderApp('no-runs');
  await screen.findByText('No runs yet');
  const account = getAccount();
  jest
    .spyOn(account.library, 'getTrainingHistory')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await act(() => account.library.deleteRun('unknown-run'));

  await fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
});
