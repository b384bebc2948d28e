import {fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform, TextInput} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {InputSheet} from './InputSheet';

async function renderSheet(platform, props = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  await render(
    <InputSheet
      title="Your height"
      field={{label: 'Height'}}
      initialText=""
      parse={() => ({isValid: false, message: 'Enter a number.'})}
      onSave={() => {}}
      onClose={() => {}}
      {...props}
    />,
    {wrapper: SafeAreaProvider},
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('on Android the field takes focus after the modal is shown', async () => {
  await renderSheet('android');
  expect(screen.getByLabelText('Height').props.autoFocus).toBe(false);

  await fireEvent(screen.getByLabelText('Your height'), 'show');
  jest.runOnlyPendingTimers();

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', [['Enter a number.', {queue: true}]]],
  ['android', []],
])('on %s an input error makes the announcements %j', async (platform, expectedCalls) => {
  await renderSheet(platform);

  await fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(expectedCalls);
});

test('on iOS a failed save is announced', async () => {
  await renderSheet('ios', {
    parse: value => ({isValid: true, value}),
    onSave: () => Promise.reject(new Error('disk is full')),
    saveError: {title: 'Not saved', detail: 'Try again.'},
  });

  await fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Not saved. Try again.', {queue: true}],
  ]);
});
