import { buildLog, buildTextbook } from '../unit/records';
import { expect, test } from './fixtures';

test.describe('log form', () => {
  test.beforeEach(({ app }) =>
    app.launchWith({ textbooks: [buildTextbook({ subjectId: 'english', current: 124 })] }),
  );

  test('three taps from Home save a log that survives a relaunch', async ({ app }) => {
    await app.pressButtons('Add log', '45', 'Save');
    await expect(app.getByTestId('streak')).toHaveText('1-day streak');
    await app.relaunchApp();
    await expect(app.getByTestId('today-total')).toHaveText('45 min');
  });

  test('accepts full-width digits', async ({ app }) => {
    await app.addLog(' １４５ ');
    await expect(app.getByTestId('today-total')).toHaveText('2 h 25 min');
  });

  test('invalid minutes get a message and keep what was typed', async ({ app }) => {
    await app.pressButtons('Add log');
    await app.fillFields({ Minutes: '30.5', Content: '<b>二次関数</b>' });
    await app.pressButtons('Save');
    await expect(app.getText('Enter a whole number from 1 to 720.')).toBeVisible();
    await expect(app.getField('Minutes')).toBeFocused();
    await expect(app.getField('Content')).toHaveValue('<b>二次関数</b>');
  });

  test('the length limit counts code points', async ({ app }) => {
    await app.pressButtons('Add log', '30');
    await app.fillFields({ Content: '𠮷'.repeat(101) });
    await app.pressButtons('Save');
    await expect(app.getText('Use 100 characters or fewer. This has 101.')).toBeVisible();
  });

  test('a double tap on Save makes one log', async ({ app }) => {
    await app.pressButtons('Add log', '30');
    await app.getControl('Save').evaluate((button) => [button.click(), button.click()]);
    await expect(app.getByTestId('today-total')).toHaveText('30 min');
  });

  test('leaving a changed form asks first', async ({ app }) => {
    await app.pressButtons('Add log', '30', 'Close', 'Keep editing');
    await expect(app.getField('Minutes')).toHaveValue('30');
  });

  test('"Yesterday" counts for the streak but not for today', async ({ app }) => {
    await app.pressButtons('Add log', '30', 'Yesterday', 'Save');
    await expect(app.getByTestId('streak')).toHaveText('1-day streak');
    await expect(app.getByTestId('today-total')).toHaveText('0 min');
  });

  test('a textbook sets its subject and the next page', async ({ app }) => {
    await app.pressButtons('Add log');
    await app.pickTextbook('Workbook');
    await expect(app.getControl('English', 'radio')).toBeChecked();
    await expect(app.getField('From page')).toHaveValue('125');
  });

  for (const [pageTo, expectedText] of [
    ['136', '124/200 → 136/200 (68%)'],
    ['201', 'Enter a whole number from 1 to 200.'],
  ]) {
    test(`to page ${pageTo} shows "${expectedText}"`, async ({ app }) => {
      await app.pressButtons('Add log');
      await app.pickTextbook('Workbook');
      await app.fillFields({ 'To page': pageTo });
      await app.pressButtons('Save');
      await expect(app.getText(expectedText)).toBeVisible();
    });
  }

  test('going back to a subject restores its textbook and pages', async ({ app }) => {
    await app.pressButtons('Add log');
    await app.pickTextbook('Workbook');
    await app.fillFields({ 'To page': '130' });
    await app.selectRadio('Math');
    await app.selectRadio('English');
    await expect(app.getField('To page')).toHaveValue('130');
  });

  test('a last page before the first page is refused', async ({ app }) => {
    await app.pressButtons('Add log', '30');
    await app.pickTextbook('Workbook');
    await app.fillFields({ 'To page': '100' });
    await app.pressButtons('Save');
    await expect(app.getText('Enter 125 or higher.')).toBeVisible();
  });
});

test('a day over 24 hours warns', async ({ app }) => {
  await app.launchWith({ logs: [buildLog({ minutes: 720 }), buildLog({ minutes: 720 })] });
  await app.pressButtons('Add log', '15');
  await expect(app.getText('This day would total 24 h 15 min')).toBeVisible();
});

test.describe('history', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWith({
      logs: [
        buildLog({ content: 'Vectors' }),
        buildLog({ content: 'Listening', subjectId: 'english', date: '2027-01-06', minutes: 45 }),
        buildLog({ content: 'Proofs', note: 'induction', date: '2026-10-05' }),
      ],
    });
    await app.pressButtons('History');
  });

  test('the subject filter applies to the month total', async ({ app }) => {
    await app.selectRadio('English');
    await expect(app.getByTestId('month-summary')).toHaveText('45 min · 1 day studied');
  });

  test('a calendar day lists only its own logs', async ({ app }) => {
    await app.pressButtons('Jan 6, 45 min');
    await expect(app.getByTestId(/^day-/)).toHaveText(['Yesterday45 min']);
  });

  test('the end of the list leads to the previous month with logs', async ({ app }) => {
    await app.pressButtons('Show October 2026');
    await expect(app.getText('Proofs')).toBeVisible();
  });

  test('search finds a note in another month', async ({ app }) => {
    await app.pressButtons('Search');
    await app.fillFields({ Search: 'INDUCT' });
    await expect(app.getByTestId('search-summary')).toHaveText('1 log · 30 min');
  });

  test('an edit shows in the list', async ({ app }) => {
    await app.pressButtons(/^Vectors/, '90', 'Save');
    await expect(app.getByTestId('day-2027-01-07')).toHaveText('Today1 h 30 min');
  });

  test('Undo restores a deleted log', async ({ app }) => {
    await app.pressButtons(/^Listening/, 'Delete', 'Delete');
    await expect(app.getByTestId('best-streak')).toHaveText('Best streak: 1 day');
    await app.pressButtons('Undo');
    await expect(app.getByTestId('best-streak')).toHaveText('Best streak: 2 days');
  });
});

test('a control shrinks while it is pressed', async ({ app, page }) => {
  await app.launchWith();
  await app.getControl('Add log').hover();
  await page.mouse.down();
  await expect(app.getControl('Add log')).toHaveCSS('transform', 'matrix(0.97, 0, 0, 0.97, 0, 0)');
});
