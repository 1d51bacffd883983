import { loadNotifications } from '../../../../../test/phone/loadNotifications';

const NOW = Date.UTC(2027, 0, 8, 9);
const CHANNEL = { id: 'timerStatus', name: 'Running timer' };
const countdown = { title: 'Focus', body: 'Math', direction: 'down', timestamp: NOW + 90_000 };

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

/** Resolves to the notifications that are displayed after the last status. */
async function applyStatuses(statuses, platform = 'android') {
  const { notifications, device } = loadNotifications(platform);
  await Promise.all(statuses.map((status) => notifications.setTimerStatus(CHANNEL, status)));
  return [...device.displayed.values()];
}

test('a countdown is ongoing and times out when it reaches zero', async () => {
  const [{ android }] = await applyStatuses([countdown]);
  expect(android).toMatchObject({
    ongoing: true,
    autoCancel: false,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: countdown.timestamp,
    timeoutAfter: 90_000,
  });
});

test('a stopwatch counts up without a timeout', async () => {
  const timestamp = NOW - 5000;
  const [{ android }] = await applyStatuses([{ ...countdown, direction: 'up', timestamp }]);
  expect(android).toMatchObject({ chronometerDirection: 'up', timestamp });
  expect(android).not.toHaveProperty('timeoutAfter');
});

test('escapes HTML in the body', async () => {
  const [{ body }] = await applyStatuses([{ ...countdown, body: 'Q&A: a<b' }]);
  expect(body).toBe('Q&amp;A: a&lt;b');
});

test('null removes the notification', async () => {
  expect(await applyStatuses([countdown, null])).toEqual([]);
});

test('a countdown that has ended removes the notification', async () => {
  expect(await applyStatuses([countdown, { ...countdown, timestamp: NOW }])).toEqual([]);
});

test('iOS displays nothing', async () => {
  expect(await applyStatuses([countdown], 'ios')).toEqual([]);
});

test('the channel is silent', async () => {
  const { notifications, device } = loadNotifications('android');
  await notifications.setTimerStatus(CHANNEL, countdown);
  const { sound, vibration } = device.channels.get('timerStatus');
  expect({ sound, vibration }).toEqual({ sound: undefined, vibration: false });
});
