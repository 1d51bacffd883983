import { buildLog, buildTextbook } from '../unit/records';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchWith({
    textbooks: [buildTextbook({ id: 'book', current: 180 })],
    logs: [buildLog({ content: 'Vectors', textbookId: 'book', pageFrom: 1, pageTo: 180 })],
  });
  await app.pressButtons('Textbooks', /^Workbook/);
});

test('correcting a mistyped page offers to move the progress back', async ({ app }) => {
  await app.pressButtons(/^Vectors/);
  await app.fillFields({ 'To page': '18' });
  await app.pressButtons('Save', 'Move back');
  await expect(app.getByTestId('textbook-summary')).toContainText('18/200 (9%)');
});

test('a total below the current page is refused', async ({ app }) => {
  await app.pressButtons('Edit');
  await app.fillFields({ 'Total pages': '100' });
  await app.pressButtons('Save');
  await expect(app.getText('The total cannot be less than 180')).toBeVisible();
});

test('finishing a textbook leads to another pass', async ({ app }) => {
  await app.pressButtons('Add log', '30');
  await app.fillFields({ 'To page': '200' });
  await app.pressButtons('Save');
  await expect(app.getText('You finished a textbook!')).toBeVisible();
  await app.pressButtons('Start another pass');
  await expect(app.getByTestId('textbook-summary')).toContainText(
    /Workbook \(pass 2\).*0\/200 \(0%\)/,
  );
});

test('deleting a textbook keeps its minutes', async ({ app }) => {
  await app.pressButtons('Edit', 'Delete', 'Delete');
  await expect(app.getText('No textbooks in progress')).toBeVisible();
  await app.pressButtons('Back');
  await expect(app.getByTestId('today-total')).toHaveText('30 min');
});
