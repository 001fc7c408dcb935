import { readdirSync } from 'node:fs';
import { describe } from 'node:test';

// Runs the test files of every subdirectory in this process, one after another, because loading the
// server takes longer than most files' tests. Each file is a suite with its own hooks and database.
// A support module is evaluated once for all of them, so it must not register a hook.

const filePaths = readdirSync(new URL('.', import.meta.url), { recursive: true })
  .filter((filePath) => /[/\\].*\.test\.js$/.test(filePath))
  .sort();

for (const filePath of filePaths) {
  await describe(filePath, () => import(`./${filePath}`));
}
