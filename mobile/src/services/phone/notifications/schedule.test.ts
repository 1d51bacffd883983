import { loadNotifications } from '../../../../../test/phone/loadNotifications';

const START = Date.UTC(2027, 0, 8, 9);
const TIMER = { id: 'timer', name: 'Timer' };
const REMINDER = { id: 'reminder', name: 'Reminder' };
const workEnd = { id: 'work-end', firesAt: START + 1_500_000, title: 'Break', body: 'Rest' };
const breakEnd = { id: 'break-end', firesAt: START + 1_800_000, title: 'Focus', body: 'Study' };
const reminder = { id: '2027-01-08', firesAt: START + 7_200_000, title: 'Study', body: 'Today' };

beforeEach(() => jest.useFakeTimers({ now: START }));
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', (platform) => {
  let notifications, device, nativeModule;
  beforeEach(() => {
    ({ notifications, device, nativeModule } = loadNotifications(platform));
  });

  test('cancels the pending notifications that are no longer listed', async () => {
    await notifications.replaceScheduled(TIMER, [workEnd, breakEnd]);
    await notifications.replaceScheduled(TIMER, [breakEnd]);
    expect([...device.pending.keys()]).toEqual(['timer:break-end']);
  });

  test('leaves other channels unchanged', async () => {
    await notifications.replaceScheduled(REMINDER, [reminder]);
    await notifications.replaceScheduled(TIMER, []);
    expect([...device.pending.keys()]).toEqual(['reminder:2027-01-08']);
  });

  test('moves a pending notification to its new time', async () => {
    await notifications.replaceScheduled(TIMER, [workEnd]);
    await notifications.replaceScheduled(TIMER, [{ ...workEnd, firesAt: START + 60_000 }]);
    expect(device.pending.get('timer:work-end').trigger.timestamp).toBe(START + 60_000);
  });

  test('rounds the trigger up to a whole second', async () => {
    await notifications.replaceScheduled(TIMER, [{ ...workEnd, firesAt: START + 60_001 }]);
    expect(device.pending.get('timer:work-end').trigger.timestamp).toBe(START + 61_000);
  });

  test('schedules an imminent notification two seconds ahead', async () => {
    await notifications.replaceScheduled(TIMER, [{ ...workEnd, firesAt: START + 1 }]);
    expect(device.pending.get('timer:work-end').trigger.timestamp).toBe(START + 2000);
  });

  test('skips a notification in the past and schedules the rest', async () => {
    await notifications.replaceScheduled(TIMER, [{ ...workEnd, firesAt: START }, breakEnd]);
    expect([...device.pending.keys()]).toEqual(['timer:break-end']);
  });

  test('leaves an exact alert that has just become due for the system to deliver', async () => {
    const firesAt = workEnd.firesAt + 300;
    await notifications.replaceScheduled(TIMER, [{ ...workEnd, firesAt }, breakEnd]);
    jest.setSystemTime(firesAt);
    await notifications.replaceScheduled(TIMER, [breakEnd]);
    expect([...device.pending.keys()]).toEqual(['timer:work-end', 'timer:break-end']);
    expect(device.displayed.size).toBe(0);
  });

  test('cancels an alert when the timer is paused just before it is due', async () => {
    await notifications.replaceScheduled(TIMER, [workEnd]);
    jest.setSystemTime(workEnd.firesAt - 1);
    await notifications.replaceScheduled(TIMER, []);
    expect(device.pending.size + device.displayed.size).toBe(0);
  });

  test('displays a due alert before its id is reused', async () => {
    await notifications.replaceScheduled(TIMER, [workEnd]);
    jest.setSystemTime(workEnd.firesAt);
    await notifications.replaceScheduled(TIMER, [{ ...breakEnd, id: workEnd.id }]);
    expect(device.displayed.get('timer:work-end').title).toBe(workEnd.title);
    expect(device.pending.get('timer:work-end').trigger.timestamp).toBe(breakEnd.firesAt);
  });

  test('applies concurrent calls in order', async () => {
    await Promise.all([
      notifications.replaceScheduled(TIMER, [workEnd, breakEnd]),
      notifications.replaceScheduled(TIMER, []),
    ]);
    expect(device.pending.size).toBe(0);
  });

  test('a failed call rejects without blocking the next one', async () => {
    nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('Native failure'));
    await expect(notifications.replaceScheduled(TIMER, [workEnd])).rejects.toThrow(
      'Native failure',
    );
    await notifications.replaceScheduled(TIMER, [breakEnd]);
    expect([...device.pending.keys()]).toEqual(['timer:break-end']);
  });

  test('an alert has a sound', async () => {
    await notifications.replaceScheduled(TIMER, [workEnd]);
    expect(device.pending.get('timer:work-end').notification[platform].sound).toBe('default');
  });
});

describe('Android alarms', () => {
  let notifications, device, library;
  beforeEach(() => {
    ({ notifications, device, library } = loadNotifications('android'));
  });

  test('the timer channel has high importance and a sound', async () => {
    await notifications.replaceScheduled(TIMER, [workEnd]);
    expect(device.channels.get('timer')).toMatchObject({
      name: 'Timer',
      importance: library.AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  test('pressing an alert launches the app', async () => {
    await notifications.replaceScheduled(TIMER, [workEnd]);
    const { android } = device.pending.get('timer:work-end').notification;
    expect(android.pressAction.launchActivity).toBe('default');
  });

  test.each([
    ['timer', 'ENABLED', 'SET_ALARM_CLOCK'],
    ['timer', 'DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
    ['reminder', 'ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['reminder', 'DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('the %s channel with exact alarms %s uses %s', async (id, setting, expectedType) => {
    device.settings.android.alarm = library.AndroidNotificationSetting[setting];
    await notifications.replaceScheduled({ id, name: id }, [workEnd]);
    const { trigger } = device.pending.get(`${id}:work-end`);
    expect(library.AlarmType[trigger.alarmManager.type]).toBe(expectedType);
  });

  test.each([
    ['displays an inexact alert that has just become due', 1000, ['timer:work-end']],
    ['drops an inexact alert that is long overdue', 60_000, []],
  ])('%s', async (_title, overdueMs, expectedIds) => {
    device.settings.android.alarm = library.AndroidNotificationSetting.DISABLED;
    await notifications.replaceScheduled(TIMER, [workEnd]);
    jest.setSystemTime(workEnd.firesAt + overdueMs);
    await notifications.replaceScheduled(TIMER, []);
    expect([...device.displayed.keys()]).toEqual(expectedIds);
    expect(device.pending.size).toBe(0);
  });
});
