import notifee from 'react-native-notify-kit';

import {createScheduleUpdater} from '@features/reminder/logic/scheduling';

import {createReminders} from '../reminders';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 'inexactWhileIdle'},
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0},
  EventType: {PRESS: 'press'},
  RepeatFrequency: {DAILY: 'daily'},
  TriggerType: {TIMESTAMP: 'timestamp'},
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const TEXTS = {title: 'Title', body: 'Body', channelName: 'Reminder'};
const NOW = new Date(2027, 2, 10, 21, 0).getTime();
const triggers = new Map();

beforeEach(() => {
  jest.resetAllMocks();
  triggers.clear();
  notifee.createTriggerNotification.mockImplementation(({id}, trigger) =>
    triggers.set(id, trigger),
  );
  notifee.cancelTriggerNotification.mockImplementation(id =>
    triggers.delete(id),
  );
  // `alarm: 0` is a denied exact-alarm permission.
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 1,
    android: {alarm: 0},
  });
});

const launchApp = () => createScheduleUpdater(createReminders(), () => NOW);
const flushPromises = () => new Promise(setImmediate);

test('two launches after a reboot leave one inexact daily trigger, for tomorrow', async () => {
  await launchApp()('20:00', TEXTS);
  triggers.clear();
  await launchApp()('20:00', TEXTS);
  await launchApp()('20:00', TEXTS);
  expect([...triggers.values()]).toEqual([
    {
      type: 'timestamp',
      timestamp: new Date(2027, 2, 11, 20, 0).getTime(),
      repeatFrequency: 'daily',
      alarmManager: {type: 'inexactWhileIdle'},
    },
  ]);
});

test.each([
  ['21:01', new Date(2027, 2, 10, 21, 1)],
  ['21:00', new Date(2027, 2, 11, 21, 0)],
  ['00:00', new Date(2027, 2, 11, 0, 0)],
])(
  'at 21:00, a reminder for %s gets the next such time',
  async (time, expectedDate) => {
    await launchApp()(time, TEXTS);
    expect([...triggers.values()]).toMatchObject([
      {timestamp: expectedDate.getTime()},
    ]);
  },
);

test('turning the reminder on and at once off leaves no trigger', async () => {
  const updateSchedule = launchApp();
  await Promise.all([
    updateSchedule('20:00', TEXTS),
    updateSchedule(null, TEXTS),
  ]);
  expect(triggers.size).toBe(0);
});

test('a blocked Android channel is a denied permission', async () => {
  notifee.isChannelBlocked.mockResolvedValue(true);
  expect(await createReminders().getPermission()).toBe('denied');
});

test('the press that launched the app is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification: {}});
  const reminders = createReminders();
  const listener = jest.fn();
  const unsubscribe = reminders.subscribeToPresses(listener);
  await flushPromises();
  unsubscribe();
  reminders.subscribeToPresses(listener);
  await flushPromises();
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['press', 1],
  ['delivered', 0],
])(
  'a background %s event calls a later listener %i times',
  async (type, callCount) => {
    const reminders = createReminders();
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await handleEvent({type});
    const listener = jest.fn();
    reminders.subscribeToPresses(listener);
    expect(listener).toHaveBeenCalledTimes(callCount);
  },
);
