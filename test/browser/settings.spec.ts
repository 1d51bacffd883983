import { readFile } from 'node:fs/promises';
import { buildGoal, buildLog, TODAY } from '../unit/records';
import { expect, test } from './fixtures';

test('onboarding needs at least one subject', async ({ app }) => {
  await app.chooseStageAndSubjects();
  await app.pressButtons('Continue');
  await expect(app.getText('Pick at least one subject to continue.')).toBeVisible();
});

test('onboarding keeps a renamed preset and a typed subject', async ({ app }) => {
  await app.chooseStageAndSubjects('Math');
  await app.pressButtons('Rename Math');
  await app.fillFields({ 'Rename Math': '数学III' });
  await app.pressButtons('Done');
  await app.fillFields({ 'Your own subject': '漢文' });
  await app.pressButtons('Continue', 'Skip', 'Settings', /^Subjects/);
  await expect(app.getByTestId('subject-row')).toHaveText(['数学III', '漢文']);
});

test.describe('Settings', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWith({
      logs: [buildLog({ content: '=1+1', minutes: 60 })],
      goals: [buildGoal()],
    });
    await app.pressButtons('Settings');
  });

  test('a duplicate subject name is refused', async ({ app }) => {
    await app.pressButtons(/^Subjects/, 'Add subject');
    await app.fillFields({ Name: ' ｍａｔｈ' });
    await app.pressButtons('Save');
    await expect(app.getText('You already have a subject with this name.')).toBeVisible();
  });

  test('subjects can be reordered', async ({ app }) => {
    await app.pressButtons(/^Subjects/, 'Move English up');
    await expect(app.getByTestId('subject-row')).toHaveText(['English', 'Math']);
  });

  test('an archived subject leaves the pickers', async ({ app, page }) => {
    await app.pressButtons(/^Subjects/, 'Math', 'Delete', 'Archive', 'Back', 'Back', 'Add log');
    await expect(page.getByRole('radio')).toHaveText(['English']);
  });

  test('an archived subject can be restored', async ({ app }) => {
    await app.pressButtons(/^Subjects/, 'Math', 'Delete', 'Archive', 'Restore');
    await expect(app.getByTestId('subject-row')).toHaveText(['English', 'Math']);
  });

  test('Pomodoro defaults apply to the next run', async ({ app }) => {
    await app.pressButtons(/^Pomodoro defaults/);
    await app.fillFields({ Focus: '50' });
    await app.pressButtons('Save', 'Back', 'Start timer', 'Start');
    await expect(app.getByTestId('timer-clock')).toHaveText(/^49:5\d$/);
  });

  test('the language is kept over a relaunch', async ({ app }) => {
    await app.selectRadio('日本語');
    await app.pressButtons('戻る');
    await app.relaunchApp();
    await expect(app.getByTestId('today-total')).toHaveText('1時間');
  });

  test('deleting the log that met the goal brings back today’s reminder', async ({ app }) => {
    await app.getControl('Daily reminder', 'switch').click();
    await app.pressButtons('Allow', 'Back');
    await app.pollNotificationIds('reminder').toContain('2027-01-08');
    await app.pollNotificationIds('reminder').not.toContain(TODAY);
    await app.pressButtons(/^=1\+1/, 'Delete', 'Delete');
    await app.pollNotificationIds('reminder').toContain(TODAY);
  });

  test('export hands over the four CSV files', async ({ app, page }) => {
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await app.pressButtons(/^Export to CSV/);
    await expect.poll(() => downloads.length).toBe(4);
    const logsFile = downloads.find(
      (download) => download.suggestedFilename() === 'tsumoru-logs.csv',
    );
    expect(await readFile(await logsFile.path(), 'utf8')).toContain(`${TODAY},,Math,"'=1+1",60`);
  });

  test('"Delete all data" returns to onboarding for good', async ({ app }) => {
    await app.pressButtons('Delete all data', 'Delete everything');
    await app.getControl('High school', 'radio').waitFor();
    await app.completeOnboarding('Science');
    await expect(app.getByTestId('today-total')).toHaveText('0 min');
  });
});
