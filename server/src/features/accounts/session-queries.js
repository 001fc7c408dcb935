const CODE_LIFETIME = '5 minutes';
const REFRESH_TOKEN_LIFETIME = '90 days';

export async function insertAuthorizationCode(client, grant) {
  await client.query(
    `INSERT INTO authorization_codes (code_hash, account_id, code_challenge, redirect_uri, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5)`,
    [grant.codeHash, grant.accountId, grant.codeChallenge, grant.redirectUri, CODE_LIFETIME],
  );
}

/** Deletes an unexpired code and returns it, so that a code can be presented only once. */
export async function consumeAuthorizationCode(client, codeHash) {
  const { rows } = await client.query(
    `DELETE FROM authorization_codes WHERE code_hash = $1 AND expires_at > now()
     RETURNING account_id AS "accountId", code_challenge AS "codeChallenge",
       redirect_uri AS "redirectUri"`,
    [codeHash],
  );
  return rows[0] ?? null;
}

export async function insertRefreshToken(client, { tokenHash, accountId, chainId, generation }) {
  await client.query(
    `INSERT INTO refresh_tokens (token_hash, account_id, chain_id, generation, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5)
     ON CONFLICT DO NOTHING`,
    [tokenHash, accountId, chainId, generation, REFRESH_TOKEN_LIFETIME],
  );
}

export async function lockRefreshToken(client, tokenHash) {
  const { rows } = await client.query(
    `SELECT account_id AS "accountId", chain_id AS "chainId", generation
     FROM refresh_tokens WHERE token_hash = $1 AND expires_at > now()
     FOR UPDATE`,
    [tokenHash],
  );
  return rows[0] ?? null;
}

export async function deleteEarlierRefreshTokens(client, { chainId, generation }) {
  await client.query('DELETE FROM refresh_tokens WHERE chain_id = $1 AND generation < $2', [
    chainId,
    generation,
  ]);
}

/** @returns {Promise<string | null>} the chain's id, or `null` for an unknown token */
export async function deleteRefreshTokenChain(client, tokenHash) {
  const { rows } = await client.query(
    `DELETE FROM refresh_tokens
     WHERE chain_id = (SELECT chain_id FROM refresh_tokens WHERE token_hash = $1)
     RETURNING chain_id AS "chainId"`,
    [tokenHash],
  );
  return rows[0]?.chainId ?? null;
}

/** Deletes the codes, links, tokens, office sessions and sign-in counters that have expired. */
export async function deleteExpiredCredentials(client) {
  await client.query(`
    DELETE FROM authorization_codes WHERE expires_at < now();
    DELETE FROM account_links WHERE expires_at < now();
    DELETE FROM refresh_tokens WHERE expires_at < now();
    DELETE FROM office_sessions WHERE expire < now();
    DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000;
  `);
}
