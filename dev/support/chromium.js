// The system's own Chromium or Chrome, for Playwright. CHROMIUM_PATH names another.

import { execa } from 'execa';
import which from 'which';

const NAMES = [
  process.env.CHROMIUM_PATH,
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
].filter(Boolean);

const findChromium = () => NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

export function launchOptions() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic', '--disable-gpu'] };
}

// Only where that needs no password: as root on Debian, which is to say in a container.
export async function installChromium() {
  if (findChromium() || process.getuid?.() !== 0 || !which.sync('apt-get', { nothrow: true }))
    return;
  await execa('apt-get', ['update', '-qq'], { stdio: 'inherit' });
  await execa('apt-get', ['install', '-y', '-qq', 'chromium', 'fonts-noto-cjk'], {
    stdio: 'inherit',
  });
}
