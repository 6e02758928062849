import type {Page} from '@playwright/test';
import which from 'which';

export const executablePath =
  process.env.CHROMIUM_PATH || which.sync('chromium');

export const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
};

/** The topmost control whose name starts like this. */
export function controlNamed(page: Page, name: string) {
  return page
    .locator(`:is(button, [role=radio])[aria-label^="${name}"]:visible`)
    .last();
}
