import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './assertions.js';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** Runs src/main.js until it exits or the test `t` ends. `exited` resolves with the exit code. */
export function spawnServer(t, env) {
  const child = spawn(process.execPath, [MAIN_PATH], { env: { ...env, LOG_LEVEL: 'trace' } });
  t.after(() => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
    });
  }
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  return { child, exited, getOutput: () => output };
}

export async function startServerProcess(t, env) {
  const server = spawnServer(t, env);
  const [, url] = await waitUntil(() => /"url":"([^"]+)"/.exec(server.getOutput()));
  return { ...server, url };
}
