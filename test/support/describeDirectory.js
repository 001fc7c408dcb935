import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Defines each test file under `test/<directoryName>` as a `describe` block of the calling file. */
export function describeDirectory(directoryName) {
  const directory = path.join(__dirname, '..', directoryName);
  const filePaths = readdirSync(directory, { recursive: true })
    .filter((filePath) => /\.test\.jsx?$/.test(filePath))
    .sort();

  describe.each(filePaths)('%s', (filePath) => {
    require(path.join(directory, filePath));
  });
}
