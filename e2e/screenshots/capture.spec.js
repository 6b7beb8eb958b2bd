// Writes screenshots/DATA_SET/DISPLAY/SCENE.png, and the README's images to screenshots/readme/.
const path = require('node:path');

const { test } = require('../support/fixtures');
const { FLOWS, runFlow } = require('./catalog');
const { DISPLAYS, emulateDisplay } = require('./displays');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const README_IMAGES = {
  'ordinary/390-light/available-list': 'available',
  'ordinary/390-light/available-reserve': 'reserve',
  'ordinary/390-light/reservations-list': 'my-reservations',
  'ordinary/390-dark/places-list': 'my-places-dark',
};

function hasReadmeImage(dataSetName, flowName) {
  return Object.keys(README_IMAGES).some(
    (name) => name.startsWith(dataSetName) && name.includes(`/${flowName}-`),
  );
}

function saveScreenshot(page, imageName, scale) {
  return page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`),
    scale,
    style: '.system-notification { display: none }',
  });
}

async function saveScene(dataSetName, scene) {
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    const imageName = `${dataSetName}/${displayName}/${scene.name}`;
    await emulateDisplay(scene, display);
    await saveScreenshot(scene.page, imageName, 'css');
    if (imageName in README_IMAGES)
      await saveScreenshot(scene.page, `readme/${README_IMAGES[imageName]}`, 'device');
  }
}

for (const [dataSetName, flows] of Object.entries(FLOWS)) {
  for (const flowName of Object.keys(flows)) {
    test(`${flowName} with ${dataSetName} data`, async ({ server, openPhone }) => {
      test.slow();
      const deviceScaleFactor = hasReadmeImage(dataSetName, flowName) ? 2 : 1;
      await runFlow({
        dataSetName,
        flowName,
        server,
        openPhone: (user, options) => openPhone(user, { ...options, deviceScaleFactor }),
        onScene: (scene) => saveScene(dataSetName, scene),
      });
    });
  }
}
