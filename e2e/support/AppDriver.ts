import { expect, type Locator, type Page } from '@playwright/test';
import { createSignedInStorageEntries } from '@test/support/signedInStorage';
import { TestApi, type SessionOptions } from '@test/support/TestApi';
import type { TFunction } from 'i18next';

import type { Language } from '@/i18n/language';
import type { PlanSummaryDto, SignInResultDto } from '@/store/api/api.generated';

import type { Scenario } from '../../dev/scenario';
import { API_URL } from './addresses';

const MAX_SCREENSHOT_ATTEMPTS = 5;

/** Drives the development entry point in a browser page. */
export class AppDriver {
  readonly api = new TestApi(API_URL);

  constructor(
    readonly page: Page,
    readonly language: Language,
    readonly t: TFunction,
    private readonly screenshotDirectory: string,
  ) {}

  /** Cold-starts the app at a deep-link path, such as `/map`. */
  async openPath(path: string, ...scenarios: Scenario[]): Promise<void> {
    const query = scenarios.map((scenario) => `scenario=${scenario}`).join('&');
    await this.page.goto(query ? `${path}${path.includes('?') ? '&' : '?'}${query}` : path);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Replaces the phone's storage with a signed-in one. Call `openPath` afterwards. */
  async signIn(options?: SessionOptions): Promise<SignInResultDto> {
    const session = await this.api.createSession(options);
    const { accessToken, refreshToken } = session;
    // An empty page gives access to the origin's localStorage without loading the app.
    await this.page.route('**/empty', (route) => route.fulfill({ contentType: 'text/html' }));
    await this.page.goto('/empty');
    await this.page.evaluate(
      (entries) => {
        localStorage.clear();
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      },
      [
        ...createSignedInStorageEntries(session),
        ['dev.tokens', JSON.stringify({ accessToken, refreshToken })],
      ],
    );
    return session;
  }

  /** Returns the first published plan that the search finds. */
  async findPlan(searchQuery: string): Promise<PlanSummaryDto> {
    const path = `/plans?searchQuery=${encodeURIComponent(searchQuery)}`;
    const { items } = await this.api.sendRequest<{ items: PlanSummaryDto[] }>('GET', path);
    expect(items, `plans that match "${searchQuery}"`).not.toHaveLength(0);
    return items[0];
  }

  async getServerTime(): Promise<string> {
    return (await this.api.sendRequest<{ now: string }>('GET', '/test-control/clock')).now;
  }

  /** Returns the last visible match, which is the topmost one when a sheet or dialog is open. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).last();
  }

  async openTab(name: 'Home' | 'Map' | 'Collections' | 'Calendar' | 'Profile'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${name}`), exact: true }).click();
  }

  async scrollToText(text: string): Promise<void> {
    await this.page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.context().setOffline(!isOnline);
  }

  /** Answers matching API requests with 503, for error states. `page.unrouteAll()` undoes it. */
  async failRequests(pathPattern: RegExp): Promise<void> {
    await this.page.route(matchApiPath(pathPattern), (route) =>
      route.fulfill({
        status: 503,
        json: { statusCode: 503, code: 'SERVICE_UNAVAILABLE', message: 'Service unavailable' },
      }),
    );
  }

  /** Leaves matching API requests unanswered, for loading states. */
  async stallRequests(pathPattern: RegExp): Promise<void> {
    await this.page.route(matchApiPath(pathPattern), () => undefined);
  }

  /** Writes `<name>.png` once two consecutive frames are equal, or after the last attempt. */
  async captureScreen(name: string): Promise<void> {
    await this.page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
    );
    const path = `${this.screenshotDirectory}/${name}.png`;
    let previousFrame: Buffer | undefined;
    for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
      await this.page.waitForTimeout(250);
      const frame = await this.page.screenshot({ type: 'jpeg', scale: 'css' });
      if (previousFrame?.equals(frame)) break;
      previousFrame = frame;
    }
    await this.page.screenshot({ path });
  }
}

function matchApiPath(pathPattern: RegExp): (url: URL) => boolean {
  return (url) => url.origin === API_URL && pathPattern.test(url.pathname);
}
