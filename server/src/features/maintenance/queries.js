/** Deletes the codes, links, tokens, sessions, counters and CSV previews that have expired. */
export async function deleteExpiredRows(client) {
  await client.query(`
    DELETE FROM authorization_codes WHERE expires_at < now();
    DELETE FROM account_links WHERE expires_at < now();
    DELETE FROM refresh_tokens WHERE expires_at < now();
    DELETE FROM office_sessions WHERE expire < now();
    DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000;
    DELETE FROM import_uploads WHERE created_at < now() - interval '1 day';
  `);
}
