import { test as baseTest, expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import type { Language } from '@/i18n/language';
import { ca } from '@/i18n/locales/ca';
import { en } from '@/i18n/locales/en';
import { es } from '@/i18n/locales/es';

import { AppDriver } from './AppDriver';

const TRANSLATIONS = { ca, en, es };

export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runTest, testInfo) => {
    const language = locale?.slice(0, 2) as Language;
    const t = await createInstance().init({
      lng: language,
      resources: { [language]: { translation: TRANSLATIONS[language] } },
      interpolation: { escapeValue: false },
    });
    const app = new AppDriver(page, language, t, `screenshots/${testInfo.project.name}`);
    await page.clock.setSystemTime(await app.getServerTime());
    await emulateSafeArea(page);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.on('console', (message) => {
      // React logs the error that an error boundary catches; network failures have no arguments.
      if (message.type() === 'error' && message.args().length > 0) console.error(message.text());
    });

    await runTest(app);

    expect(pageErrors).toEqual([]);
  },
});

/** The tall viewport has a notch and a home indicator; the small one has only a status bar. */
async function emulateSafeArea(page: Page): Promise<void> {
  const isTall = (page.viewportSize()?.height ?? 0) > 800;
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isTall ? { top: 47, bottom: 34 } : { top: 20 },
  });
}

export { expect };
