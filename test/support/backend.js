import { fork } from 'node:child_process';
import { once } from 'node:events';

let sharedProcess = null;

async function forkBackendProcess() {
  // Nothing here outlives a PostgreSQL crash, so no commit needs to wait for the disk.
  const env = { ...process.env, PGOPTIONS: '-c synchronous_commit=off' };
  const child = fork('test/support/backendProcess.js', { env, execArgv: [] });
  const exit = once(child, 'exit');
  const failure = exit.then(([code]) => {
    throw new Error(`The server process exited with code ${code}`);
  });
  const [commandNames] = await Promise.race([once(child, 'message'), failure]);

  const pendingCalls = new Map();
  let nextCallId = 0;
  child.on('message', ({ id, result, error }) => {
    const { resolve, reject } = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (error) reject(Object.assign(new Error(error.message), error));
    else resolve(result);
  });

  const createCommand = (name) => (input) =>
    new Promise((resolve, reject) => {
      const id = nextCallId++;
      pendingCalls.set(id, { resolve, reject });
      child.send({ id, name, input });
    });

  return {
    commands: Object.fromEntries(commandNames.map((name) => [name, createCommand(name)])),
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}

/** Makes later backends run in one child process, one at a time, until the result's `stop`. */
export async function startSharedProcess() {
  sharedProcess = await forkBackendProcess();
  return sharedProcess;
}

/**
 * Starts the real server and a temporary database in a child process, because Jest cannot load the
 * server's ES modules. Returns its `url`, `stop`, and one method for each of the commands in
 * backendProcess.js, which act as the office and read what the server has stored.
 */
export async function startBackend() {
  const backendProcess = sharedProcess ?? (await forkBackendProcess());
  const { startServer, stopServer, ...commands } = backendProcess.commands;
  return {
    url: await startServer(),
    ...commands,
    async stop() {
      await stopServer();
      if (backendProcess !== sharedProcess) await backendProcess.stop();
    },
  };
}
