import { buildLog, buildPlanItem, buildTextbook, TODAY } from '../unit/records';
import { expect, test } from './fixtures';

const plans = [
  buildPlanItem({ content: 'Vectors', plannedMinutes: 25 }),
  buildPlanItem({ content: 'Proofs', date: '2027-01-04' }),
  buildPlanItem({ content: 'Limits', date: '2026-12-29', done: true }),
];

async function openWeekView(app) {
  await app.openTab('Plan');
  await app.selectRadio('Week');
}

async function holdItem(app, name) {
  await app.getControl(name).hover();
  await app.page.mouse.down();
  await app.page.clock.runFor(300);
}

test('Home lists the plan items and logs that do not fit on the screen', async ({ app, page }) => {
  await app.launchWith({
    plans: Array.from({ length: 8 }, () => buildPlanItem()),
    logs: [buildLog({ content: 'Vectors' })],
  });
  await expect(page.getByRole('checkbox')).toHaveCount(8);
  await expect(app.getText('Vectors')).toBeVisible();
});

test.describe('a free student', () => {
  test.beforeEach(({ app }) => app.launchWith({ plans, textbooks: [buildTextbook()] }));

  test('ticking an item offers a log but does not create one', async ({ app }) => {
    await app.toggleCheckboxes('Vectors');
    await expect(app.getByTestId('today-total')).toHaveText('0 min');
    await app.pressButtons('Log 25 min', 'Save');
    await expect(app.getText('25 min of 25 min')).toBeVisible();
  });

  test('a run linked in the timer’s picker ticks its item', async ({ app, page }) => {
    await app.pressButtons('Start timer');
    await app.toggleCheckboxes('Vectors');
    await app.pressButtons('Start');
    await app.getByTestId('timer-clock').waitFor();
    await page.clock.fastForward('25:00');
    await app.pressButtons('Save', 'Stop');
    await expect(app.getControl('Vectors', 'checkbox')).toBeChecked();
  });

  test('"Save and add another" adds each item once', async ({ app }) => {
    await app.openTab('Plan');
    await app.pressButtons('Add plan');
    await app.fillFields({ Content: 'First' });
    await app.getControl('Save and add another').dblclick();
    await app.fillFields({ Content: 'Second' });
    await app.pressButtons('Save');
    await expect(app.getByTestId('plan-summary')).toHaveText('0 of 3 done · 1 h 25 min planned');
  });

  test('planned minutes below 5 are refused', async ({ app }) => {
    await app.pressButtons(/^Vectors/);
    await app.fillFields({ 'Planned minutes': '4' });
    await app.pressButtons('Save');
    await expect(app.getText('Enter a whole number from 5 to 600.')).toBeVisible();
  });

  test('an overdue item moves to today', async ({ app }) => {
    await app.openTab('Plan');
    await app.selectRadio('Mon, Jan 4');
    await app.pressButtons('Move to today');
    await app.selectRadio('Week');
    await expect(app.getByTestId(`plan-day-${TODAY}`)).toContainText('Proofs');
  });

  test('dragging opens the paywall, led by that feature', async ({ app }) => {
    await openWeekView(app);
    await holdItem(app, /^Proofs/);
    await expect(app.getByTestId('plus-features')).toHaveText(/^Drag a plan/);
  });

  test('a textbook goal says how many pages a day it takes', async ({ app }) => {
    await app.pressButtons('Textbooks', /^Workbook/, 'Set a finish date', 'Save');
    await expect(app.getText('Choose the day to finish by.')).toBeVisible();
    await app.pickDateOrTime('Deadline', '2027-01-31');
    await app.pressButtons('Save');
    await expect(app.getText('8 pages a day to finish by Jan 31')).toBeVisible();
  });

  test('a pace below one page a day is given in days per page', async ({ app }) => {
    await app.pressButtons('Textbooks', /^Workbook/, 'Set a finish date');
    await app.pickDateOrTime('Deadline', '2028-12-31');
    await app.pressButtons('Save');
    await expect(app.getText('1 page every 3 days')).toBeVisible();
  });

  test('a second goal of the same type and subject is refused', async ({ app }) => {
    await app.pressButtons('Goals', 'Add goal', '1 h', 'Save', 'Add goal', '2 h', 'Save');
    await expect(app.getText('You already have this goal.')).toBeVisible();
  });
});

test.describe('a Plus student', () => {
  test.beforeEach(async ({ app }) => {
    const saturdayItems = Array.from({ length: 10 }, () => buildPlanItem({ date: '2027-01-09' }));
    await app.launchWith({ plans: [...plans, ...saturdayItems] });
    await app.buyPlus();
    await openWeekView(app);
  });

  test('drags an item to another day and undoes it', async ({ app, page }) => {
    const { x, y } = await app.getByTestId('plan-day-2027-01-06').boundingBox();
    await holdItem(app, /^Proofs/);
    await app.getByTestId('lifted-item').waitFor();
    await page.mouse.move(x + 200, y + 30, { steps: 5 });
    await page.mouse.up();
    await expect(app.getByTestId('plan-day-2027-01-06')).toContainText('Proofs');
    await app.pressButtons('Undo');
    await expect(app.getByTestId('plan-day-2027-01-04')).toContainText('Proofs');
  });

  test('reaches Sunday by dragging to the bottom edge', async ({ app, page }) => {
    await holdItem(app, /^Proofs/);
    await page.mouse.move(220, 800, { steps: 5 });
    await expect
      .poll(async () => (await app.getByTestId('plan-day-2027-01-10').boundingBox()).y)
      .toBeLessThan(700);
    await page.mouse.up();
    await expect(app.getByTestId('plan-day-2027-01-10')).toContainText('Proofs');
  });

  test('copies last week only once', async ({ app }) => {
    await app.pressButtons('Copy last week', 'Copy last week');
    await expect(app.getText('Nothing new to copy')).toBeVisible();
    await expect(app.getByTestId('plan-day-2027-01-05').getByRole('checkbox')).not.toBeChecked();
  });

  test('repeats an item on three weekdays', async ({ app }) => {
    await app.pressButtons('Add plan');
    await app.toggleCheckboxes('Monday', 'Wednesday', 'Friday');
    await app.pressButtons('Save', 'Next week');
    await expect(app.getByTestId('plan-summary')).toContainText('0 of 3 done');
  });

  test('edits a series from one item on', async ({ app }) => {
    await app.pressButtons(/^Vectors/);
    await app.toggleCheckboxes('Monday', 'Thursday');
    await app.pressButtons('Save', 'Next week', /^Vectors/, '60', 'Save', 'This and later');
    await expect(app.getByTestId('plan-summary')).toContainText('1 h 25 min planned');
    await app.pressButtons('Next week');
    await expect(app.getByTestId('plan-summary')).toContainText('2 h planned');
  });
});
