import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Runs a command in `server/` until it exits.
 * @param {Record<string, string>} env
 * @param {string[]} cliArguments
 * @param {string} [input] the standard input
 * @returns {{ status: number, stdout: string, stderr: string }}
 */
export function runCli(env, cliArguments, input) {
  const options = { cwd: SERVER_DIRECTORY, env, input, encoding: 'utf8' };
  return spawnSync(process.execPath, ['src/cli/index.js', ...cliArguments], options);
}
