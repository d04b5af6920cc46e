import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import axios from 'axios';

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const ADDRESS_PATTERN = /^Dryline dev server: (\S+)/;

// The server closes a connection after 5 idle seconds. While a slow render blocks the event loop,
// Node misses that, and the next request on the connection would fail.
axios.defaults.headers.common.Connection = 'close';

function waitForAddress(serverProcess) {
  let errorOutput = '';
  // Both pipes are read for as long as the server runs: a full pipe would block it.
  serverProcess.stderr.on('data', chunk => {
    errorOutput += chunk;
  });
  return new Promise((resolve, reject) => {
    createInterface({input: serverProcess.stdout}).on('line', line => {
      const match = line.match(ADDRESS_PATTERN);
      if (match) {
        resolve(match[1]);
      }
    });
    serverProcess.on('error', reject);
    serverProcess.on('close', exitCode =>
      reject(new Error(`The dev server exited with code ${exitCode}:\n${errorOutput}`)),
    );
  });
}

/**
 * Runs a dev server with an empty database for the calling test file, and resets it before each
 * test. Call it at the file's top level; `url` is set once the tests run.
 */
export function setUpDevServer() {
  const http = axios.create();
  let serverProcess;

  beforeAll(async () => {
    const python = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
    serverProcess = spawn(python, ['-m', 'dev', '--port', '0', '--temporary'], {
      cwd: SERVER_DIRECTORY,
    });
    http.defaults.baseURL = await waitForAddress(serverProcess);
  });

  beforeEach(() => http.post('/dev/reset'));

  afterAll(async () => {
    if (serverProcess.kill()) {
      await once(serverProcess, 'close');
    }
  });

  return {
    get url() {
      return http.defaults.baseURL;
    },
    setState: async changes => (await http.patch('/dev/state', changes)).data,
    runAlertJob: async () => (await http.post('/dev/alert-job')).data,
    listPushes: async () => (await http.get('/dev/pushes')).data,
    listDevices: async () => (await http.get('/dev/devices')).data,
  };
}
