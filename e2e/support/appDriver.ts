import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {LoggedCue, PreviewState} from '../../dev/preview/previewApi';
import type {SimulatorSettings} from '../../dev/preview/simulator/settings';
import type {ScenarioName} from '../../dev/scenarios/scenarios';
import type {CueChannelName} from '../../src/domain/model/cue';
import type {PushMessage} from '../../src/services/pushGateway';
import {getMailboxUrl} from './servers';

/** A Thursday evening. Weekly figures depend on the weekday, so every test starts here. */
const START_TIME = '2026-10-15T18:30:00+02:00';
const LOAD_TIMEOUT_MS = 150_000;

/** Drives the app and its simulator. Simulated time passes only in `advanceSeconds`. */
export class AppDriver {
  private readonly allowedErrorPatterns: RegExp[] = [];

  constructor(private readonly page: Page) {}

  /** A `scenarioName` of null is a fresh install, which signs in through the real server. */
  async open(
    scenarioName: ScenarioName | null,
    settings: Partial<SimulatorSettings> = {},
  ): Promise<void> {
    const parameters = new URLSearchParams({
      scenario: scenarioName ?? '',
      now: START_TIME,
      simulator: JSON.stringify({timeSpeed: 0, ...settings}),
    });
    await this.page.goto(`/?${parameters}`, {waitUntil: 'commit'});
    await this.waitForLoad();
  }

  /** The app loses its memory and keeps its storage, as when its process dies. */
  async reload(): Promise<void> {
    await this.page.reload({waitUntil: 'commit'});
    await this.waitForLoad();
  }

  updateSimulator(patch: Partial<SimulatorSettings>): Promise<void> {
    return this.page.evaluate(value => window.instep!.updateSettings(value), patch);
  }

  advanceSeconds(durationS: number): Promise<void> {
    return this.page.evaluate(value => window.instep!.advanceSeconds(value), durationS);
  }

  emitPushMessage(message: PushMessage): Promise<void> {
    return this.page.evaluate(value => window.instep!.emitPushMessage(value), message);
  }

  getState(): Promise<PreviewState> {
    return this.page.evaluate(() => window.instep!.getState());
  }

  async listCues(channel: CueChannelName): Promise<LoggedCue[]> {
    return (await this.getState()).cues.filter(cue => cue.channel === channel);
  }

  /** Waits until the mailbox has a code for `email`. */
  async readSignInCode(email: string): Promise<string> {
    const fetchCode = () =>
      this.page.request.get(`${getMailboxUrl()}/latest-code`, {params: {email}});
    await expect.poll(async () => (await fetchCode()).status()).toBe(200);
    return (await (await fetchCode()).json()).code;
  }

  /** Signs in from the sign-in screen, and returns the address. */
  async signIn(email = createUniqueEmail()): Promise<string> {
    await this.page.getByRole('textbox', {name: /email/i}).fill(email);
    await this.page.keyboard.press('Enter');
    await this.page.getByRole('textbox', {name: /code/i}).fill(await this.readSignInCode(email));
    return email;
  }

  async openTab(name: 'Home' | 'Run' | 'History' | 'Insights' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', {name, exact: true}).click();
  }

  /** Holds Finish until the summary or the "Discard?" question appears. */
  async holdToFinish(): Promise<void> {
    const button = this.page.getByRole('button', {name: /finish/i});
    await button.hover();
    await this.page.mouse.down();
    await expect
      .poll(async () => !(await button.isVisible()) || this.page.getByRole('dialog').isVisible())
      .toBe(true);
    await this.page.mouse.up();
  }

  allowConsoleError(pattern: RegExp): void {
    this.allowedErrorPatterns.push(pattern);
  }

  isErrorAllowed(text: string): boolean {
    return this.allowedErrorPatterns.some(pattern => pattern.test(text));
  }

  private async waitForLoad(): Promise<void> {
    const outcome = await this.page.waitForFunction(
      () => (window.instep ? 'loaded' : document.querySelector('#loading.failed p')?.textContent),
      null,
      {timeout: LOAD_TIMEOUT_MS, polling: 100},
    );
    expect(await outcome.jsonValue()).toBe('loaded');
  }
}

/** The server allows one code for an address every 30 s. */
export function createUniqueEmail(): string {
  return `runner-${randomUUID().slice(0, 8)}@example.com`;
}
