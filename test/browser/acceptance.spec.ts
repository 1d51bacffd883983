import { buildPlanItem, TODAY } from '../unit/records';
import { expect, test } from './fixtures';

async function getCenterY(locator) {
  return locator.evaluate((element) => {
    const { top, height } = element.getBoundingClientRect();
    return top + height / 2;
  });
}

test('acceptance 1: onboarding creates exactly the chosen subjects', async ({ app }) => {
  await app.completeOnboarding('Math', 'English');
  await expect(app.getByTestId('today-total')).toHaveText('0 min');
  await expect(app.getText('No study logged today')).toBeVisible();
  await app.pressButtons('Settings', /^Subjects/);
  await expect(app.getByTestId('subject-row')).toHaveText(['Math', 'English']);
});

test('acceptance 2: a completed one-minute timer saves a timer log', async ({ app, page }) => {
  await app.completeOnboarding('Math');
  await app.pressButtons('Start timer', 'Change lengths');
  await app.fillFields({ Focus: '1' });
  await app.pressButtons('Start');
  await app.getByTestId('timer-clock').waitFor();
  await page.clock.fastForward('01:00');
  await expect(app.getField('Minutes')).toHaveValue('1');
  await app.pressButtons('Save', 'Close');
  await expect(app.getByTestId('today-total')).toHaveText('1 min');
  await app.pressButtons(/^Math.*1 min$/);
  await expect(app.getText('Recorded with the timer')).toBeVisible();
});

test('acceptance 3: about 22 minutes remain after 3 minutes in the background', async ({
  app,
  page,
}) => {
  await app.completeOnboarding('Math');
  await app.pressButtons('Start timer', 'Start');
  await app.getByTestId('timer-clock').waitFor();
  await app.setVisibility('hidden');
  await page.clock.fastForward('03:00');
  await app.setVisibility('visible');
  await expect(app.getByTestId('timer-clock')).toHaveText(/^(22:00|21:5\d)$/);
});

test('acceptance 4: logging earlier pages does not move progress back', async ({ app }) => {
  await app.completeOnboarding('Math');
  await app.pressButtons('Textbooks', 'Add textbook');
  await app.fillFields({ Title: 'Workbook', 'Total pages': '200' });
  await app.pressButtons('Save', 'Back');
  for (const [pageFrom, pageTo] of [
    ['1', '50'],
    ['30', '40'],
  ]) {
    await app.pressButtons('Add log', '30');
    await app.pickTextbook('Workbook');
    await app.fillFields({ 'From page': pageFrom, 'To page': pageTo });
    await app.pressButtons('Save');
  }
  await app.pressButtons('Textbooks');
  await expect(app.getText('50/200 (25%)')).toBeVisible();
});

test('acceptance 5: a score above the max score blocks saving', async ({ app }) => {
  await app.completeOnboarding('Math');
  await app.openTab('Records');
  await app.pressButtons('Add test');
  await app.fillFields({ 'Test name': 'Finals', 'Math: Score': '110', 'Math: Max score': '100' });
  await app.pressButtons('Save');
  await expect(app.getText('Score: Enter a number from 0 to 100')).toBeVisible();
  await expect(app.getField('Math: Score')).toHaveAttribute('aria-invalid', 'true');
  await expect(app.getField('Math: Score')).toBeFocused();
});

test('acceptance 6: two mock exams are drawn below a target line at 60', async ({ app }) => {
  await app.completeOnboarding('Math', 'English');
  await app.openTab('Records');
  for (const standardScore of ['52', '58']) {
    await app.pressButtons('Add test');
    await app.selectRadio('Mock exam');
    await app.fillFields({
      'Test name': 'Mock',
      'English: Standard score': standardScore,
      'English: Target standard score': '60',
    });
    await app.pressButtons('Save');
  }
  await app.openTab('Analysis');

  const chart = app.getByTestId('trend-standardScore').getByTestId('chart');
  await expect(chart.locator('circle')).toHaveCount(2);
  await expect(chart.locator('svg text')).toHaveText(['52.0', '58.0']);
  const yAt52 = await getCenterY(chart.locator('circle').first());
  const yAt58 = await getCenterY(chart.locator('circle').last());
  const targetY = await getCenterY(chart.locator('[stroke-dasharray]'));
  expect(52 + (6 * (targetY - yAt52)) / (yAt58 - yAt52)).toBeCloseTo(60, 0);
});

test('acceptance 7: meeting the daily goal suppresses that day’s reminder', async ({ app }) => {
  await app.chooseStageAndSubjects('Math');
  await app.pressButtons('Continue', 'Allow notifications', 'Allow', 'Goals', 'Add goal');
  await app.fillFields({ 'Target minutes': '60' });
  await app.pressButtons('Save', 'Back');
  await app.addLog(30);
  await app.pollNotificationIds('reminder').toContain(TODAY);
  await app.addLog(30);
  await app.pressButtons('Goals');
  await expect(app.getByTestId('goal-card')).toContainText('Achieved');
  await app.pollNotificationIds('reminder').not.toContain(TODAY);
  await app.pollNotificationIds('reminder').toContain('2027-01-08');
});

test('acceptance 8: "Copy last week" opens the paywall for a free student', async ({ app }) => {
  await app.launchWith({ plans: [buildPlanItem({ content: 'Vectors', date: '2026-12-31' })] });
  await app.openTab('Plan');
  await app.selectRadio('Week');
  await app.pressButtons('Copy last week');
  await expect(app.getControl('Tsumoru Plus', 'dialog')).toBeInViewport();
  await app.pressButtons('Close');
  await expect(app.getText('Vectors')).toBeHidden();
  await app.pressButtons('Previous week');
  await expect(app.getText('Vectors')).toBeVisible();
});

test.describe('with the emulators', () => {
  test.use({ startTime: null });

  test('acceptance 9: buying Plus removes ads and unlocks repeat weekdays', async ({ app }) => {
    await app.completeOnboarding('Math');
    await expect(app.getByTestId('ad-banner')).toBeVisible();
    await app.buyPlus(/Monthly/);
    await expect(app.getByTestId('ad-banner')).toBeHidden();
    await app.openTab('Plan');
    await app.pressButtons('Add plan');
    await app.toggleCheckboxes('Monday');
    await expect(app.getControl('Monday', 'checkbox')).toBeChecked();
  });

  test('acceptance 10: a log added offline is backed up after reconnecting', async ({
    app,
    context,
    page,
  }) => {
    const readLastBackupAt = async () => (await app.readDocument('backup')).link.lastBackupAt;
    await app.completeOnboarding('Math');
    await app.buyPlus();
    await app.createAccount();
    await app.waitForBackup();
    await app.pressButtons('Back');
    const firstBackupAt = await readLastBackupAt();

    await context.setOffline(true);
    await app.addLog(30);
    await expect(app.getByTestId('today-total')).toHaveText('30 min');
    await expect(app.getText('Backup pending')).toBeVisible();

    await page.goto('about:blank');
    await context.setOffline(false);
    await page.goto('/');
    await expect(app.getByTestId('today-total')).toHaveText('30 min');
    await expect.poll(readLastBackupAt).toBeGreaterThan(firstBackupAt);
    await expect(app.getText('Backup pending')).toBeHidden();
  });
});

test('acceptance 11: denied notifications show the banner with the reminder off', async ({
  app,
}) => {
  await app.chooseStageAndSubjects('Math');
  await app.pressButtons('Continue', 'Allow notifications', "Don't allow", 'Settings');
  await expect(app.getControl('Open system settings')).toBeVisible();
  await expect(app.getControl('Daily reminder', 'switch')).not.toBeChecked();
});
