// `npm run generate:icons`: draws the app's icons and splash images from the paths in Logo.js.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { requireChromiumPath } = require('./setup');

const MOBILE_DIRECTORY = path.resolve(__dirname, '../mobile');
const LOGO_SOURCE = fs.readFileSync(path.join(MOBILE_DIRECTORY, 'components/Logo.js'), 'utf8');
const [HOUSE_PATH, LETTER_PATH] = LOGO_SOURCE.match(/(?<=\sd=")[^"]+/g);
const LOGO_CENTER = 48;
const COLORS = { navy: '#2f276a', purple: '#512da8', green: '#4ade80', white: '#ffffff' };

function drawMark(letterColor) {
  return `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="${HOUSE_PATH}" stroke="${COLORS.white}" stroke-width="5" />
    <path d="${LETTER_PATH}" stroke="${letterColor}" stroke-width="6" />
  </g>`;
}

function drawLogo(discColor, discRadius = LOGO_CENTER) {
  return `<circle cx="${LOGO_CENTER}" cy="${LOGO_CENTER}" r="${discRadius}" fill="${discColor}" />
    ${drawMark(COLORS.green)}`;
}

/** `size` is in pixels. `viewSize` is the side of the square shown, in the logo's 96 units. */
const IMAGES = {
  // iOS rounds the corners itself and allows no transparency, so the disc covers the square.
  'assets/icon.png': { size: 1024, viewSize: 88, content: drawLogo(COLORS.navy, 88) },
  // Launchers can crop everything outside the central circle of 66/108 of the side.
  'assets/adaptive-icon.png': { size: 1024, viewSize: 140, content: drawMark(COLORS.green) },
  'assets/adaptive-icon-monochrome.png': {
    size: 1024,
    viewSize: 140,
    content: drawMark(COLORS.white),
  },
  'assets/notification-icon.png': { size: 96, viewSize: 64, content: drawMark(COLORS.white) },
  'assets/splash-icon.png': { size: 1024, viewSize: 96, content: drawLogo(COLORS.navy) },
  'assets/splash-icon-dark.png': { size: 1024, viewSize: 96, content: drawLogo(COLORS.purple) },
  // The development server serves Expo Go no icon from outside its project directory.
  'dev/icon.png': { size: 192, viewSize: 96, content: drawLogo(COLORS.navy) },
};

async function renderImage(page, relativePath, { size, viewSize, content }) {
  const origin = LOGO_CENTER - viewSize / 2;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0">
    <svg display="block" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${content}</svg>
  </body>`);
  await page.screenshot({ path: path.join(MOBILE_DIRECTORY, relativePath), omitBackground: true });
}

async function main() {
  const browser = await chromium.launch({ executablePath: requireChromiumPath() });
  const page = await browser.newPage();
  for (const [relativePath, image] of Object.entries(IMAGES))
    await renderImage(page, relativePath, image);
  await browser.close();
}

main();
