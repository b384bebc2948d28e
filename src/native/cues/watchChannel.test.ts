import {mockNotifeeModule} from '../../../dev/testing/mockNotifeeModule';

const nativeModule = mockNotifeeModule();
const {createWatchChannel} = require('./watchChannel');

const CUE = {title: 'Too slow', detail: 'Quicken your steps to 170'};
const getNotifications = () => nativeModule.displayNotification.mock.calls.flat();
const createChannel = (status = 'granted') => createWatchChannel({check: async () => status});

beforeEach(() => jest.clearAllMocks());

test('posts a notification that Wear OS mirrors', async () => {
  await createChannel().deliver(CUE);
  expect(getNotifications()).toMatchObject([
    {title: CUE.title, body: CUE.detail, android: {ongoing: false, localOnly: false}},
  ]);
});

test('each cue has a fresh id and removes the previous notification', async () => {
  const channel = createChannel();
  await channel.deliver(CUE);
  await channel.deliver(CUE);
  const [first, second] = getNotifications();
  expect(second.id).not.toBe(first.id);
  expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([first.id]);
});

test('a cue with an empty detail is posted', async () => {
  await createChannel().deliver({...CUE, detail: ''});
  expect(getNotifications()).toHaveLength(1);
});

test('a failed removal does not block the next cue', async () => {
  const channel = createChannel();
  await channel.deliver(CUE);
  nativeModule.cancelAllNotificationsWithIds.mockRejectedValueOnce(new Error('failed'));
  await channel.deliver(CUE);
  expect(getNotifications()).toHaveLength(2);
});

test('is unavailable when notifications are denied', async () => {
  expect(await createChannel('denied').isAvailable()).toBe(false);
});
