import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';

/** Each route is a list of `[name, role]` steps from Home. The screen after every step is checked. */
const ROUTES = {
  timer: [['Timer'], ['Change lengths'], ['Start'], ['Close']],
  logForm: [['Add log'], ['Save'], [/^Textbook:/], [/^Core Words/, 'radio'], ['Close']],
  history: [['History'], ['Search']],
  textbooks: [['Textbooks'], [/^Core Words/], ['Edit']],
  goals: [['Goals'], ['Add goal']],
  plan: [['Plan', 'tab'], ['Week', 'radio'], ['Add plan'], ['Monday', 'checkbox']],
  records: [['Records', 'tab'], [/^National Mock 9/], ['Edit']],
  analysis: [['Analysis', 'tab'], ['30 days', 'radio'], [/^Math.*%$/]],
  subjects: [['Settings'], [/^Subjects/], ['Math']],
  settings: [
    ['Settings'],
    [/^Pomodoro/],
    ['Close'],
    [/^Sign in/],
    ['Create an account'],
    ['Privacy'],
  ],
};

async function listSeriousViolations(page) {
  // Contrast cannot be measured in the middle of an animation.
  await page.clock.runFor(1000);
  await page.evaluate(() => {
    const visibleAnimations = globalThis.document
      .getAnimations()
      .filter(({ effect }) => effect.target.checkVisibility());
    return Promise.allSettled(visibleAnimations.map((animation) => animation.finished));
  });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function makeTextFieldsThrow(page) {
  return page.evaluate(() => {
    globalThis.HTMLInputElement.prototype.setAttribute = () => {
      throw new Error('Simulated crash');
    };
  });
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds nothing serious in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('onboarding', async ({ app, page }) => {
      await page.goto('/');
      await app.selectRadio('Exam prep');
      expect(await listSeriousViolations(page)).toEqual([]);
      await app.pressButtons('Continue');
      await app.toggleCheckboxes('Math');
      expect(await listSeriousViolations(page)).toEqual([]);
      await app.pressButtons('Continue');
      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('timer confirmation', async ({ app, page }) => {
      await app.launchWith();
      await app.pressButtons('Timer', 'Start');
      await page.clock.fastForward('26:00');
      await app.getField('Minutes').waitFor();
      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('load error', async ({ app, page }) => {
      await app.launchWith();
      await app.writeStorageAndRelaunch({ 'tsumoru:format': '99' });
      await app.getText('Update Tsumoru').waitFor();
      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test.describe(() => {
      test.use({ expectedConsoleError: /Simulated crash/ });

      test('crash screen', async ({ app, page }) => {
        await app.launchWith();
        await makeTextFieldsThrow(page);
        await app.pressButtons('Add log');
        await app.getControl('Go back').waitFor();
        expect(await listSeriousViolations(page)).toEqual([]);
      });
    });

    test('account deletion', async ({ app, page }) => {
      await app.launchWith();
      await app.createAccount();
      await app.pressButtons('Delete account');
      expect(await listSeriousViolations(page)).toEqual([]);
    });

    for (const [routeName, steps] of Object.entries(ROUTES)) {
      test(routeName, async ({ app, page }) => {
        await page.goto('/?sample=100');
        for (const [name, role] of steps) {
          await app.getControl(name, role).click();
          expect(await listSeriousViolations(page), `after ${name}`).toEqual([]);
        }
      });
    }
  });
}
