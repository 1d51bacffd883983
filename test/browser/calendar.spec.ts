import { typography } from '@tsumoru/theme';
import { buildLog, buildProfile, TODAY } from '../unit/records';
import { expect, test } from './fixtures';

test('Home rolls over at midnight and keeps the streak', async ({ app, page }) => {
  await app.launchWith({ logs: [buildLog()] });
  await page.clock.fastForward('06:01:00');
  await expect(app.getByTestId('today-total')).toHaveText('0 min');
  await expect(app.getByTestId('streak')).toHaveText('1-day streak');
});

test('the countdown offers the next date after the exam day', async ({ app, page }) => {
  await app.launchWith({ profile: [buildProfile({ examDate: TODAY })] });
  await expect(app.getByTestId('exam-countdown')).toContainText('Today');
  await page.clock.fastForward('06:01:00');
  await expect(app.getByTestId('exam-countdown')).toContainText('Set the next date');
});

for (const [dayLength, startTime, earlierDay] of [
  [23, '2027-03-15T00:30:00-04:00', '2027-03-13'],
  [25, '2027-11-07T23:30:00-05:00', '2027-11-05'],
]) {
  test.describe(`at the end of a ${dayLength}-hour daylight-saving day`, () => {
    test.use({ timezoneId: 'America/New_York', startTime });

    test('"Yesterday" is the previous calendar day', async ({ app }) => {
      await app.launchWith({ logs: [buildLog({ date: earlierDay })] });
      await app.pressButtons('Add log', '15', 'Yesterday', 'Save', 'Add log', '45', 'Save');
      await expect(app.getByTestId('streak')).toHaveText('3-day streak');
      await expect(app.getByTestId('today-total')).toHaveText('45 min');
    });
  });
}

test.describe('after a flight from Tokyo to Honolulu, where it is still January 6', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('logs keep the dates they were stored with', async ({ app }) => {
    await app.launchWith({
      logs: [buildLog({ date: '2027-01-06', minutes: 15 }), buildLog({ date: TODAY })],
    });
    await expect(app.getByTestId('today-total')).toHaveText('15 min');
    await app.pressButtons('History');
    await expect(app.getByTestId(`day-${TODAY}`)).toContainText('30 min');
  });
});

test.describe('the longest greeting stays on one line beside a three-digit streak', () => {
  test.use({ startTime: `${TODAY}T14:00:00+09:00` });

  for (const width of [320, 360, 375, 390]) {
    test(`at ${width} wide`, async ({ app, page }) => {
      await page.setViewportSize({ width, height: 700 });
      await page.goto('/?sample=1000');
      const { height } = await app.getText('Good afternoon').boundingBox();
      expect(height).toBeLessThanOrEqual(typography.title.lineHeight);
    });
  }
});
