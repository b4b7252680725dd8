const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
if (!executablePath) {
  throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
}

const launchOptions = { executablePath };

const phoneOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  permissions: ['clipboard-read', 'clipboard-write'],
};

module.exports = { launchOptions, phoneOptions };
