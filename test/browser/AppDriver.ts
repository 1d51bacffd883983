import { expect } from '@playwright/test';
import { buildData } from '../unit/records';
import { toStorageEntries } from '../unit/store';

/** Operates the app by role and accessible name, as a screen reader would. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getField(name) {
    return this.getControl(name, 'textbox');
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async pressButtons(...names) {
    for (const name of names) await this.getControl(name).click();
  }

  async selectRadio(name) {
    await this.getControl(name, 'radio').click();
  }

  async toggleCheckboxes(...names) {
    for (const name of names) await this.getControl(name, 'checkbox').click();
  }

  async openTab(name) {
    await this.getControl(name, 'tab').click();
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  async pickDateOrTime(label, value) {
    await this.page.getByRole('button', { name: `${label}:` }).click();
    await this.getField(label).fill(value);
    await this.pressButtons('Done');
  }

  async pickTextbook(title) {
    await this.pressButtons(/^Textbook:/);
    await this.selectRadio(new RegExp(`^${title}`));
  }

  /** Launches with an onboarded student who has Math, English and `records`. */
  async launchWith(records = {}) {
    await this.page.goto('/');
    await this.page.getByRole('radio').first().waitFor();
    await this.writeStorageAndRelaunch(Object.fromEntries(toStorageEntries(buildData(records))));
    await this.getByTestId('today-total').waitFor();
  }

  async writeStorageAndRelaunch(entries) {
    await this.page.evaluate((values) => globalThis.previewStorage.setMany(values), entries);
    await this.relaunchApp();
  }

  async relaunchApp() {
    await this.page.reload();
  }

  async readDocument(name) {
    const key = `tsumoru:${name}`;
    const values = await this.page.evaluate(
      (keys) => globalThis.previewStorage.getMany(keys),
      [key],
    );
    return JSON.parse(values[key]);
  }

  async chooseStageAndSubjects(...subjectNames) {
    await this.page.goto('/');
    await this.selectRadio('High school');
    await this.pressButtons('Continue');
    await this.toggleCheckboxes(...subjectNames);
  }

  async completeOnboarding(...subjectNames) {
    await this.chooseStageAndSubjects(...subjectNames);
    await this.pressButtons('Continue', 'Skip');
  }

  async addLog(minutes) {
    await this.pressButtons('Add log');
    await this.fillFields({ Minutes: String(minutes) });
    await this.pressButtons('Save');
  }

  /** Sets the preview's simulated phone controls, as its control panel does. */
  async setControls(controls) {
    await this.page.evaluate((newState) => {
      const key = 'preview-controls';
      const state = { ...JSON.parse(localStorage.getItem(key))?.state, ...newState };
      localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
      globalThis.dispatchEvent(new globalThis.StorageEvent('storage', { key }));
    }, controls);
  }

  async setVisibility(visibilityState) {
    await this.page.evaluate((value) => {
      const { document } = globalThis;
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  pollNotificationIds(channelId) {
    return expect.poll(async () => {
      const json = await this.page.evaluate(() => localStorage.getItem('preview-notifications'));
      const pending = JSON.parse(json)?.state.pending ?? [];
      return pending.filter((item) => item.channelId === channelId).map((item) => item.id);
    });
  }

  /** Starts and ends on Home. */
  async buyPlus(planName = /One-time/) {
    await this.pressButtons('Settings', /^Tsumoru Plus/);
    await this.selectRadio(planName);
    await this.pressButtons('Get Plus');
    await this.getByTestId('plus-status').getByText('Active').waitFor();
    await this.pressButtons('Back');
  }

  /** Starts on Home and ends in Settings. */
  async createAccount() {
    const credentials = {
      Email: `${crypto.randomUUID()}@example.com`,
      Password: crypto.randomUUID(),
    };
    await this.pressButtons('Settings', /^Sign in/, 'Create an account');
    await this.fillFields(credentials);
    await this.pressButtons('Create account');
    await this.getByTestId('backup-status').waitFor();
    return credentials;
  }

  async submitSignIn(credentials) {
    await this.pressButtons(/Sign in/);
    await this.fillFields(credentials);
    await this.pressButtons('Sign in');
  }

  async waitForBackup(timeout = 90_000) {
    await expect(this.getByTestId('backup-status')).toContainText('Last backup', { timeout });
  }
}
