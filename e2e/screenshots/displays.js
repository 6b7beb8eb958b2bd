const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** A flow continues on the last display. */
const DISPLAYS = {
  '390-large-text': { ...LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
  '320-light': { ...SMALL_PHONE, colorScheme: 'light' },
  '320-dark': { ...SMALL_PHONE, colorScheme: 'dark' },
  '390-dark': { ...LARGE_PHONE, colorScheme: 'dark' },
  '390-light': { ...LARGE_PHONE, colorScheme: 'light' },
};

// An override ends with its CDP session, so each page keeps one.
const cdpSessions = new WeakMap();

async function emulateInsets(page, insets) {
  if (!cdpSessions.has(page)) cdpSessions.set(page, await page.context().newCDPSession(page));
  await cdpSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Waits for finite CSS transitions, one of which reports new insets, and for the next render. */
function waitUntilRendered(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const transitions = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Runs in the page. The anchor's list stays at its top unless the anchor is far down. */
function scrollToAnchor([element]) {
  if (!element) return;
  for (let parent = element; parent; parent = parent.parentElement) parent.scrollTop = 0;
  if (element.getBoundingClientRect().top > 0.7 * window.innerHeight)
    element.scrollIntoView({ block: 'center' });
}

/** Shows a scene on one of DISPLAYS, with its anchor in view and no control hovered. */
async function emulateDisplay({ page, anchor }, { viewport, insets, colorScheme, fontScale = 1 }) {
  await Promise.all([
    page.mouse.move(0, 0),
    page.setViewportSize(viewport),
    page.emulateMedia({ colorScheme }),
    emulateInsets(page, insets),
  ]);
  // Media queries report a change in the next frame, and the app renders after that.
  await waitUntilRendered(page);
  await page.evaluate((scale) => window.nextbayDevice.setFontScale(scale), fontScale);
  await waitUntilRendered(page);
  // A snackbar can have expired, and `evaluateAll` does not wait for its element.
  await anchor.evaluateAll(scrollToAnchor);
}

module.exports = { DISPLAYS, emulateDisplay };
