import { buildLog, TODAY } from '../unit/records';
import { expect, test } from './fixtures';

test.describe('a Pomodoro run', () => {
  test.beforeEach(async ({ app }) => {
    const logs = ['Vectors', 'Proofs'].map((content) => buildLog({ content, date: '2027-01-06' }));
    await app.launchWith({ logs });
    await app.setControls({ permission: 'granted' });
    await app.pressButtons('Start Vectors');
  });

  test('starts with one tap from Home', async ({ app }) => {
    await expect(app.getByTestId('timer-clock')).toHaveText(/^24:5\d$/);
  });

  test('shows on the other tabs', async ({ app }) => {
    await app.pressButtons('Close');
    await app.openTab('Records');
    await expect(app.getByTestId('tab-clock')).toHaveText(/^24:\d\d$/);
  });

  test('cancels its alerts while paused', async ({ app }) => {
    await app.pollNotificationIds('timer').toEqual(['work-end', 'break-end']);
    await app.pressButtons('Pause');
    await app.pollNotificationIds('timer').toEqual([]);
  });

  test('is not offered for logging under one minute', async ({ app }) => {
    await app.pressButtons('Stop');
    await expect(app.getText('Less than a minute is not logged')).toBeVisible();
    await expect(app.getControl('Start timer')).toBeVisible();
  });

  test('keeps an unsaved confirmation over a relaunch', async ({ app, page }) => {
    await page.clock.fastForward('02:00:00');
    await app.getField('Minutes').waitFor();
    await app.relaunchApp();
    await expect(app.getField('Minutes')).toHaveValue('25');
  });

  test('carries deferred minutes into the next round without the break', async ({ app, page }) => {
    await page.clock.fastForward('40:00');
    await app.pressButtons('Log later', 'Start');
    await page.clock.fastForward('10:00');
    await app.pressButtons('Stop', 'Save');
    await expect(app.getByTestId('today-total')).toHaveText('35 min');
  });

  test('keeps what was typed in the confirmation over a relaunch', async ({ app, page }) => {
    await page.clock.fastForward('25:00');
    await app.fillFields({ Note: 'Redo question 3' });
    await expect.poll(async () => (await app.readDocument('timer')).pendingLog.draft).toBeDefined();
    await app.relaunchApp();
    await expect(app.getField('Note')).toHaveValue('Redo question 3');
  });

  test('adds the next round to minutes that were corrected before "Log later"', async ({
    app,
    page,
  }) => {
    await page.clock.fastForward('40:00');
    await app.pressButtons('15', 'Log later', 'Start');
    await page.clock.fastForward('25:00');
    await expect(app.getField('Minutes')).toHaveValue('40');
  });

  test('asks before discarding', async ({ app, page }) => {
    await page.clock.fastForward('10:00');
    await app.pressButtons('Stop', 'Discard');
    await expect(app.getText('Discard 10 min?')).toBeVisible();
    await app.pressButtons('Discard');
    await expect(app.getByTestId('today-total')).toHaveText('0 min');
  });

  test('is confirmed before another run starts', async ({ app, page }) => {
    await page.clock.fastForward('10:00');
    await app.pressButtons('Close', 'Start Proofs', 'Switch');
    await expect(app.getField('Content')).toHaveValue('Vectors');
    await app.pressButtons('Save');
    await expect(app.getByTestId('timer-clock')).toBeVisible();
    await expect(app.getText('Proofs')).toBeVisible();
  });

  test('opens when its alert is tapped', async ({ app, page }) => {
    await app.pressButtons('Close', 'Settings');
    await page.clock.fastForward('25:00');
    await app.pressButtons(/^Focus round finished/);
    await expect(app.getField('Minutes')).toHaveValue('25');
  });
});

test('a double tap on Start does not also press Pause', async ({ app, page }) => {
  await app.launchWith();
  await app.pressButtons('Timer');
  // With the clock paused, the two taps are simultaneous however slow the machine is.
  await page.clock.pauseAt(`${TODAY}T19:00:00+09:00`);
  await app.pressButtons('Start');
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(2000);
  await expect(app.getByTestId('timer-clock')).toHaveText('24:58');
});

test('a stopwatch past 720 minutes prefills 720 and says why', async ({ app, page }) => {
  await app.launchWith();
  await app.pressButtons('Timer');
  await app.selectRadio('Stopwatch');
  await app.pressButtons('Start');
  await app.getByTestId('timer-clock').waitFor();
  await page.clock.fastForward('13:00:00');
  await app.pressButtons('Stop');
  await expect(app.getField('Minutes')).toHaveValue('720');
  await expect(app.getText('The timer ran for 13 h')).toBeVisible();
});

test('the setting is offered while exact alarms are denied', async ({ app }) => {
  await app.launchWith();
  await app.setControls({ permission: 'granted', allowsExactAlarms: false });
  await app.pressButtons('Timer', 'Allow alarms');
  await expect(app.getText('Timer alerts may arrive late')).toBeHidden();
});
