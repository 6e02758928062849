import which from 'which';

export const executablePath =
  process.env.CHROMIUM_PATH || which.sync('chromium');

export const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
};
