const { AxeBuilder } = require('@axe-core/playwright');

const { FLOWS, runFlow } = require('../screenshots/catalog');
const { DISPLAYS, emulateDisplay } = require('../screenshots/displays');
const { expect, test } = require('../support/fixtures');
const { findHorizontalOverflow, findSmallTargets } = require('../support/layoutChecks');

const MIN_TARGET_SIZE = 48;

async function findSeriousViolations(page) {
  // AxeBuilder injects axe on every run, which takes longer than the checks, so it runs only once.
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await new AxeBuilder({ page }).setLegacyMode().analyze();
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectAccessibleScene(scene) {
  // Starting in the current colour scheme saves one render of the whole app.
  const isDark = await scene.page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  for (const displayName of isDark ? ['390-dark', '390-light'] : ['390-light', '390-dark']) {
    await emulateDisplay(scene, DISPLAYS[displayName]);
    const violations = await findSeriousViolations(scene.page);
    expect.soft(violations, `${scene.name} on ${displayName}`).toEqual([]);
  }
  const smallTargets = await scene.page.evaluate(findSmallTargets, MIN_TARGET_SIZE);
  expect.soft(smallTargets, `small targets in ${scene.name}`).toEqual([]);
}

async function expectNoOverflow(scene) {
  for (const displayName of ['390-large-text', '320-light']) {
    await emulateDisplay(scene, DISPLAYS[displayName]);
    const overflowingTexts = await scene.page.evaluate(findHorizontalOverflow);
    expect.soft(overflowingTexts, `${scene.name} on ${displayName}`).toEqual([]);
  }
}

test.slow();

for (const flowName of Object.keys(FLOWS.ordinary)) {
  test(`the ${flowName} scenes pass axe and the target size, in light and dark`, async ({
    server,
    openPhone,
  }) => {
    await runFlow({
      dataSetName: 'ordinary',
      flowName,
      server,
      openPhone,
      onScene: expectAccessibleScene,
    });
  });
}

for (const flowName of Object.keys(FLOWS.longest)) {
  test(`the ${flowName} scenes fit the longest data, at 320 points and with 200% text`, async ({
    server,
    openPhone,
  }) => {
    await runFlow({
      dataSetName: 'longest',
      flowName,
      server,
      openPhone,
      onScene: expectNoOverflow,
    });
  });
}
