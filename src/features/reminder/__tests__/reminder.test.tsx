import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {AppState, Linking} from 'react-native';

import {createTestApp, renderApp} from '@dev/testing/renderApp';

import {ReminderRow, ReminderScheduler} from '..';

let app;
let reminders;

/** Picks 07:30 when its button is pressed. */
function TimePicker({onChange, renderButton}) {
  return renderButton(() => onChange(new Date(2027, 0, 1, 7, 30)));
}

beforeEach(async () => {
  jest.clearAllMocks();
  app = await createTestApp({TimePicker});
  reminders = app.platform.reminders;
});

function expectScheduledTime(expectedTime) {
  return waitFor(() => {
    const reminder = reminders.scheduledReminder;
    expect(reminder && dayjs(reminder.firstTriggerAt).format('HH:mm')).toBe(
      expectedTime,
    );
  });
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

async function openSheet() {
  const {settings} = app.services;
  renderApp(
    app,
    <>
      <ReminderRow onChange={reminderTime => settings.update({reminderTime})} />
      <ReminderScheduler hasAccount />
    </>,
  );
  fireEvent.press(await screen.findByTestId('reminder-row'));
}

const toggleReminder = () => pressControl('switch', 'Remind me every day');

test('no permission is requested before the reminder is turned on', async () => {
  await openSheet();
  expect(reminders.permission).toBe('undetermined');
});

test('Settings turns the reminder on', async () => {
  await renderApp(app).navigate('Settings');
  fireEvent.press(await screen.findByTestId('reminder-row'));
  await toggleReminder();
  await expectScheduledTime('21:00');
});

describe('a reminder that is turned on', () => {
  beforeEach(async () => {
    await openSheet();
    await toggleReminder();
    await expectScheduledTime('21:00');
  });

  test('moves to the picked time', async () => {
    await pressControl('button', /^9:00\sPM$/);
    await expectScheduledTime('07:30');
  });

  test('is cancelled when it is turned off', async () => {
    await toggleReminder();
    await expectScheduledTime(null);
  });
});

describe('a denied notification permission', () => {
  beforeEach(async () => {
    reminders.promptResult = 'denied';
    await openSheet();
    await toggleReminder();
    await screen.findByText(/so the reminder can’t appear/);
  });

  test("links to the system's Settings", async () => {
    await pressControl('button', 'Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('that is granted later schedules the reminder on return', async () => {
    reminders.permission = 'granted';
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );
    await expectScheduledTime('21:00');
  });
});

test('a reminder from another device offers the permission prompt', async () => {
  await app.services.settings.update({reminderTime: '08:15'});
  await openSheet();
  await pressControl('button', 'Allow');
  await expectScheduledTime('08:15');
});

test('the start of the app schedules the stored time', async () => {
  reminders.permission = 'granted';
  await app.services.settings.update({reminderTime: '08:15'});
  renderApp(app);
  await expectScheduledTime('08:15');
});

test('the reminder is cancelled without an account', async () => {
  reminders.permission = 'granted';
  reminders.scheduledReminder = {firstTriggerAt: 1};
  await app.services.settings.update({reminderTime: '08:15'});
  renderApp(app, <ReminderScheduler hasAccount={false} />);
  await expectScheduledTime(null);
});

test('a press that launches the app opens Review', async () => {
  reminders.pressReminder();
  renderApp(app);
  expect(await screen.findByText('No cards to review yet')).toBeVisible();
});

test('a press opens Review from another screen', async () => {
  await renderApp(app).navigate('Settings');
  act(() => reminders.pressReminder());
  expect(await screen.findByText('No cards to review yet')).toBeVisible();
});

test("a denied file permission links to the system's Settings", async () => {
  renderApp(app);
  act(() => app.platform.filePicker.emitDenial());
  await screen.findByText('No access to this file');
  await pressControl('button', 'Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
