import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts the real server and a temporary database in a child process, because Jest cannot load the
 * server's ES modules. Returns its `url`, `stop`, and one method for each of the commands in
 * backendProcess.js, which act as the office and read what the server has stored.
 */
export async function startBackend() {
  // Nothing here outlives a PostgreSQL crash, so no commit needs to wait for the disk.
  const env = { ...process.env, PGOPTIONS: '-c synchronous_commit=off' };
  const child = fork('test/support/backendProcess.js', { env, execArgv: [] });
  const exit = once(child, 'exit');
  const failure = exit.then(([code]) => {
    throw new Error(`The server process exited with code ${code}`);
  });
  const [{ url, commandNames }] = await Promise.race([once(child, 'message'), failure]);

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
    url,
    ...Object.fromEntries(commandNames.map((name) => [name, createCommand(name)])),
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
