import { spawnSync } from 'node:child_process';

test('random actions between random faults break no invariant', () => {
  const command = ['run', '--silent', 'simulate', '--', '--seed', '1', '--runs', '25'];

  const { stdout, stderr } = spawnSync('npm', command, { encoding: 'utf8' });

  expect(stdout + stderr).toMatch(/"runCount":25,.*"violationCount":0/);
});
