// The checks that `npm run dev` and `npm test` start with. Each failure prints one line.
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const which = require('which');

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function requireVirtualEnvironment() {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/pytest'))) {
    exitWithMessage(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
  }
}

/** Runs server/dev/prepare.py for 'dev' or 'test' and returns what it prints. */
function prepareDatabase(purpose) {
  const { status, stdout } = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare', purpose], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) process.exit(1);
  return stdout;
}

function requireChromiumPath() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const chromiumPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!chromiumPath)
    exitWithMessage('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}

module.exports = {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  exitWithMessage,
  prepareDatabase,
  requireChromiumPath,
  requireVirtualEnvironment,
};
