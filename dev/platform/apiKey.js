import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';

import { readConfig } from '../../server/src/config.js';
import { createContext } from '../../server/src/context.js';
import { hashSecret } from '../../server/src/features/accounts/secrets.js';
import { findActiveApiKey } from '../../server/src/features/api-keys/queries.js';
import { createApiKey } from '../../server/src/features/api-keys/service.js';

/** Creates the stand-in's key in the name of the first admin. Resolves with its secret. */
export async function createStandInKey(context) {
  const { rows } = await context.pool.query(
    `SELECT id FROM accounts WHERE role = 'admin' ORDER BY created_at LIMIT 1`,
  );
  const key = { name: 'Stand-in platform', access: 'write', actorId: rows[0].id };
  return (await createApiKey(context, key)).secret;
}

/** Returns the key that `keyPath` holds, or a new one if that is missing or revoked. */
export async function loadStandInKey(environment, keyPath) {
  const context = createContext(readConfig(environment));
  try {
    const storedSecret = existsSync(keyPath) ? await readFile(keyPath, 'utf8') : '';
    if (await findActiveApiKey(context.pool, hashSecret(storedSecret))) return storedSecret;
    const secret = await createStandInKey(context);
    await writeFile(keyPath, secret, { mode: 0o600 });
    return secret;
  } finally {
    await context.pool.end();
  }
}
