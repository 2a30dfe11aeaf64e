import type { Locator, Page, ViewportSize } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import { ru } from '../../src/i18n/locales/ru';
import { expect, test, type OpenApp } from './fixtures';

const TRANSLATIONS = { de, en, ru };
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 693 };

interface Variant {
  name: string;
  language: keyof typeof TRANSLATIONS;
  colorScheme: 'dark' | 'light';
  viewport: ViewportSize;
  textSizePercent?: number;
}

const VARIANTS: Variant[] = [
  { name: 'dark', language: 'en', colorScheme: 'dark', viewport: REGULAR_VIEWPORT },
  { name: 'light', language: 'en', colorScheme: 'light', viewport: REGULAR_VIEWPORT },
  { name: 'narrow-de', language: 'de', colorScheme: 'dark', viewport: NARROW_VIEWPORT },
  { name: 'narrow-ru', language: 'ru', colorScheme: 'light', viewport: NARROW_VIEWPORT },
  {
    name: 'large-text',
    language: 'en',
    colorScheme: 'dark',
    viewport: REGULAR_VIEWPORT,
    textSizePercent: 130,
  },
];

/** With reduced motion no image catches a transition, and skeletons use no CPU. */
const DEVICE = { deviceScaleFactor: 2, reducedMotion: 'reduce' } as const;
const SETTLE_DELAY_MS = 700;

export interface Scenario {
  /** Opens the app in the variant's language, theme and size. */
  openApp: OpenApp;
  /** Translates a key into the variant's language, to find controls. */
  t: TFunction;
  language: Variant['language'];
  /** Writes screenshots/<variant>/<name>.png. */
  capture: (page: Page, name: string) => Promise<void>;
}

/** Scales font sizes and line heights but no other length, as a phone's text size setting does. */
function scaleText(page: Page, textSizePercent: number) {
  return page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets.push(styleSheet);
  }, `* { text-size-adjust: ${textSizePercent}% !important }`);
}

/** Runs `runScenario` once per variant. */
export function defineScreenshots(title: string, runScenario: (scenario: Scenario) => Promise<void>) {
  for (const { name: variantName, language, colorScheme, viewport, textSizePercent } of VARIANTS) {
    test(`${title} (${variantName})`, async ({ openApp }) => {
      test.slow();
      await runScenario({
        language,
        t: await createInstance().init({
          lng: language,
          resources: { [language]: { translation: TRANSLATIONS[language] } },
          interpolation: { escapeValue: false },
        }),
        openApp: (options = {}) =>
          openApp({
            ...options,
            preferences: options.preferences === null ? null : { language, ...options.preferences },
            device: { ...DEVICE, colorScheme, viewport, locale: language, ...options.device },
            async preparePage(page) {
              if (textSizePercent) await scaleText(page, textSizePercent);
              await options.preparePage?.(page);
            },
          }),
        async capture(page, name) {
          await page.locator('#root > *').first().waitFor();
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
        },
      });
    });
  }
}

/** A `preparePage` that leaves matching requests unanswered, for a loading state. */
export function stallRequests(url: RegExp) {
  return (page: Page) => page.route(url, () => {});
}

/** A `preparePage` that answers matching requests with a 500 problem, for an error state. */
export function failRequests(url: RegExp) {
  return (page: Page) =>
    page.route(url, (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
}

export const EMPTY_LIST = { items: [], nextCursor: null };

/** A `preparePage` that answers matching requests with `json`. */
export function answerRequests(url: RegExp, json: unknown) {
  return (page: Page) => page.route(url, (route) => route.fulfill({ json }));
}

export function waitForSkeletonRemoval(page: Page) {
  return expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Scrolls `locator` to just below the header. */
export function scrollToTop(locator: Locator) {
  return locator.evaluate((element: HTMLElement) => {
    element.style.scrollMarginTop = '120px';
    element.scrollIntoView();
  });
}
