// `npm run dev`: prepares the database, then runs the API, the worker and Expo until Ctrl-C.
const { once } = require('node:events');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');

const concurrently = require('concurrently');
const qrcode = require('qrcode');

const {
  SERVER_DIRECTORY,
  exitWithMessage,
  prepareDatabase,
  requireVirtualEnvironment,
} = require('./setup');

const API_PORT = Number(process.env.API_PORT ?? 8000);
const APP_PORT = Number(process.env.APP_PORT ?? 8081);

async function requireFreePort(port, variableName) {
  const server = net.createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    exitWithMessage(
      `Port ${port} is in use. Stop what uses it, or set ${variableName} to another.`,
    );
  }
  await once(server.close(), 'close');
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(
    ({ family, internal }) => family === 'IPv4' && !internal,
  )?.address;
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress ?? 'localhost';
}

async function printInstructions(demoLogins, lanAddress) {
  const phoneUrl = `exp://${lanAddress}:${APP_PORT}`;
  if (process.stdout.isTTY)
    console.log(await qrcode.toString(phoneUrl, { type: 'terminal', small: true }));
  console.log(`Phone    Open ${phoneUrl} in Expo Go, on the same Wi-Fi`);
  console.log(`Preview  http://localhost:${APP_PORT}`);
  console.log(`API      http://localhost:${API_PORT}\n`);
  console.log(demoLogins);
}

function startProcesses(lanAddress) {
  const commands = [
    {
      name: 'api',
      cwd: SERVER_DIRECTORY,
      command: `exec .venv/bin/python -m uvicorn --factory dev.main:create_dev_app --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir nextbay --log-level warning`,
    },
    { name: 'worker', cwd: SERVER_DIRECTORY, command: 'exec .venv/bin/python -m dev.worker' },
    {
      name: 'app',
      cwd: path.resolve(__dirname, '../mobile'),
      command: `exec expo start dev --port ${APP_PORT}`,
      env: {
        BROWSER: 'none',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        // Without it, Expo downloads its developer tools at start-up.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_PORT: String(API_PORT),
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
  ];
  return concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] })
    .result;
}

async function main() {
  requireVirtualEnvironment();
  const demoLogins = prepareDatabase('dev');
  await requireFreePort(API_PORT, 'API_PORT');
  await requireFreePort(APP_PORT, 'APP_PORT');
  const lanAddress = getLanAddress();
  await printInstructions(demoLogins, lanAddress);
  await startProcesses(lanAddress).catch(() => process.exit(1));
}

main();
