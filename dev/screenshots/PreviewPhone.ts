import { randomUUID } from 'node:crypto';
import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { createI18n } from '../../src/i18n/createI18n';
import { JsonStorage } from '../../src/services/storage/JsonStorage';
import { DEVICE_KEYS, DEVICE_PREFIX } from '../../src/services/storage/storageKeys';
import { createEmulatorContext } from '../emulators/adminContext';
import { isCallableUrl } from '../emulators/inProcessCallables';
import { FakeStorage } from '../fakes/FakeStorage';
import {
  PHONE_QUERY,
  REINSTALL_QUERY,
  SIMULATOR_STORAGE_KEY,
  type SimulatorState,
} from '../preview/PreviewControls';
import { seedResident, type ResidentSeed } from '../seed/seedResident';
import { createTextPattern } from './createTextPattern';
import { fulfillCallable, SCENE_PROJECT_ID } from './sceneBackend';
import type { Variant } from './variants';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'link';

/** Drives the preview in one browser context, which is one installation of the app. */
export class PreviewPhone {
  readonly page: Page;
  readonly variant: Variant;
  /** Translates into the variant's language. */
  readonly t: TFunction;
  /** Admin access to the emulators, for data that a scene needs. */
  readonly server: ServerContext = createEmulatorContext(SCENE_PROJECT_ID);

  private constructor(page: Page, variant: Variant) {
    this.page = page;
    this.variant = variant;
    this.t = createI18n(variant.language).t;
  }

  static async open(browser: Browser, url: string, variant: Variant): Promise<PreviewPhone> {
    const { width, height, ...preferences } = variant;
    const storage = new FakeStorage();
    await new JsonStorage(storage, DEVICE_PREFIX).write(
      DEVICE_KEYS.displayPreferences,
      preferences,
    );
    await storage.setItem(SIMULATOR_STORAGE_KEY, JSON.stringify({ projectId: SCENE_PROJECT_ID }));
    const localStorage = [...storage.items].map(([name, value]) => ({ name, value }));

    const page = await browser.newPage({
      baseURL: url,
      viewport: { width, height },
      timezoneId: 'Asia/Tokyo',
      reducedMotion: 'reduce',
      permissions: ['clipboard-write'],
      storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    });
    await page.route(({ href }) => isCallableUrl(href), fulfillCallable);
    return new PreviewPhone(page, variant);
  }

  async launchApp(): Promise<void> {
    await this.page.goto(PHONE_QUERY);
  }

  /** Launches a new installation that is signed in as `userId`. */
  async signIn(userId: string): Promise<void> {
    await this.page.goto(REINSTALL_QUERY + userId);
    await this.waitForSync();
  }

  waitForSync(): Promise<void> {
    return this.waitForText(this.t('sync.uploadedAt', { time: '' }).trim());
  }

  /** A scene that changes data uses its own resident, so that it affects no other scene. */
  async signInAsNewResident(seed: Partial<ResidentSeed> = {}): Promise<string> {
    const id = randomUUID();
    await seedResident(this.server, { historyDayCount: 0, ...seed, id });
    await this.signIn(id);
    return id;
  }

  updateSimulator(changes: Partial<SimulatorState>): Promise<void> {
    return this.page.evaluate((state) => window.previewControls?.updateSimulator(state), changes);
  }

  /** Presses the last control whose label contains `name`. A dialog's controls come last. */
  pressControl(name: string | RegExp, role: ControlRole = 'button'): Promise<void> {
    return this.page.getByRole(role, { name }).last().click();
  }

  fillField(name: string, text: string): Promise<void> {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input:visible'))
      .fill(text);
  }

  /** A RegExp must allow for the word joiners in Japanese text; a string needs nothing. */
  getByText(text: string | RegExp): Locator {
    const pattern = typeof text === 'string' ? createTextPattern(text) : text;
    return this.page.getByText(pattern).filter({ visible: true }).first();
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.getByText(text).waitFor();
  }
}
