import {
  buildGoal,
  buildLog,
  buildSubject,
  buildTestsWithResults,
  ENGLISH,
  MATH,
} from '../unit/records';
import { expect, test } from './fixtures';

test.describe('test form', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWith({
      subjects: [MATH, ENGLISH, buildSubject({ name: 'Science', sortOrder: 2 })],
      goals: [buildGoal({ type: 'standardScore', subjectId: 'math', targetValue: 60 })],
    });
    await app.openTab('Records');
    await app.selectRadio('Mock exam');
    await app.pressButtons('Add test');
    await app.fillFields({ 'Test name': 'Winter mock' });
  });

  test('Return moves to the next included subject’s score', async ({ app }) => {
    await app.toggleCheckboxes('English');
    await app.getField('Math: Score').press('Enter');
    await expect(app.getField('Science: Score')).toBeFocused();
  });

  test('a blank score is not counted as 0', async ({ app }) => {
    await app.fillFields({
      'Math: Score': '160',
      'Math: Max score': '200',
      'English: Score': '30',
      'English: Max score': '50',
    });
    await app.pressButtons('Save', /^Winter mock/);
    await expect(app.getByTestId('test-total')).toContainText(/190 \/ 250.*2 of 3 subjects/);
  });

  test('a standard score of 82.3 warns and saves', async ({ app }) => {
    await app.fillFields({ 'Math: Standard score': '82.3' });
    await expect(app.getText('Standard scores are usually 20 to 80.')).toBeVisible();
    await app.pressButtons('Save', /^Winter mock/);
    await expect(app.getText('Standard score 82.3')).toBeVisible();
  });

  test('a test without raw scores is listed with its standard scores', async ({ app }) => {
    await app.fillFields({ 'Math: Standard score': '58.5', 'English: Standard score': '52' });
    await app.pressButtons('Save');
    await expect(app.getControl(/^Winter mock/)).toContainText('52.0 – 58.5');
  });

  test('the next test of a type takes the last one’s subjects and max scores', async ({ app }) => {
    await app.toggleCheckboxes('Science');
    await app.fillFields({ 'Math: Max score': '200' });
    await app.pressButtons('Save');
    await app.selectRadio('Regular test');
    await app.pressButtons('Add test');
    await app.selectRadio('Mock exam');
    await expect(app.getField('Math: Max score')).toHaveValue('200');
    await expect(app.getControl('Science', 'checkbox')).not.toBeChecked();
  });

  test('a result achieves its goal until the test is deleted', async ({ app, page }) => {
    await app.fillFields({ 'Math: Standard score': '61' });
    await app.pressButtons('Save');
    await app.openTab('Home');
    await app.pressButtons('Goals');
    await expect(page.getByTestId('goal-card')).toContainText('Achieved');
    await app.pressButtons('Back');
    await app.openTab('Records');
    await app.pressButtons(/^Winter mock/, 'Edit', 'Delete', 'Delete');
    await app.openTab('Home');
    await expect(app.getByTestId('home-goal')).toContainText('No result yet');
  });
});

test('each chart has its own empty message', async ({ app }) => {
  await app.launchWith();
  await app.openTab('Analysis');
  for (const message of [
    'No study time in this period',
    'No subjects to compare',
    'No standard scores yet',
    'No scores yet',
  ]) {
    await expect(app.getText(message)).toBeVisible();
  }
});

test.describe('charts', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWith({
      logs: [
        buildLog({ content: 'Vectors', minutes: 100 }),
        buildLog({ content: 'Proofs', minutes: 40, date: '2027-01-05' }),
        buildLog({ minutes: 300, date: '2026-12-20' }),
      ],
      ...buildTestsWithResults([
        { name: 'First', organizer: 'Aoba', standardScore: 50 },
        { name: 'Second', organizer: 'Kita', standardScore: 62 },
        { name: 'Third', organizer: 'Aoba', standardScore: 54 },
      ]),
    });
    await app.openTab('Analysis');
  });

  test('a bar shows its value on a tap', async ({ app }) => {
    await app.pressButtons('Tue, Jan 5: 40 min');
    await expect(app.getByTestId('chart-selection')).toContainText('Math 40 min');
  });

  test('a bar is centred in its labelled column', async ({ app }) => {
    const getCenterX = ({ x, width }) => x + width / 2;
    const bar = app.getByTestId('daily-time').locator('[style*="rgb(59, 130, 240)"]').last();
    const column = app.getControl('Thu, Jan 7: 1 h 40 min');
    expect(getCenterX(await bar.boundingBox())).toBeCloseTo(
      getCenterX(await column.boundingBox()),
      0,
    );
  });

  test('a point shows its test on a tap', async ({ app }) => {
    await app.pressButtons('Second: 62.0');
    await expect(app.getByTestId('chart-selection')).toContainText('Kita');
  });

  test('the best day follows the 30-day switch', async ({ app }) => {
    await expect(app.getByTestId('best-day')).toContainText('1 h 40 min');
    await app.selectRadio('30 days');
    await expect(app.getByTestId('best-day')).toContainText('5 h');
  });

  test('a subject breaks down by content', async ({ app }) => {
    await app.pressButtons(/^Math.*100%$/);
    await expect(app.getControl('Math', 'dialog')).toContainText(/Vectors1 h 40 minProofs40 min/);
  });

  test('a line does not pass through another organizer’s point', async ({ app }) => {
    const chart = app.getByTestId('trend-standardScore').getByTestId('chart');
    await expect(chart.locator('circle')).toHaveCount(3);
    const line = await chart.locator(`path[stroke="${MATH.color}"]`).boundingBox();
    const otherPoint = await chart.locator(`circle:not([fill="${MATH.color}"])`).boundingBox();
    expect(line.y).toBeGreaterThan(otherPoint.y + otherPoint.height);
  });
});
