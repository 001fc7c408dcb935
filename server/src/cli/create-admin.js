import { text } from 'node:stream/consumers';
import { Command, InvalidArgumentError } from 'commander';
import { isEmailAddress } from '../features/accounts/email.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../features/accounts/passwords.js';
import { createSecret } from '../features/accounts/secrets.js';
import { createAccount } from '../features/accounts/service.js';
import { withContext } from './with-context.js';

function parseEmail(email) {
  if (!isEmailAddress(email)) {
    throw new InvalidArgumentError('Expected an address such as name@example.com.');
  }
  return email;
}

function parseName(name) {
  if (name.trim() === '') {
    throw new InvalidArgumentError('Expected a name.');
  }
  return name.trim();
}

async function readPassword(command) {
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    command.error(
      `The password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters, ` +
        `received ${password.length}.`,
    );
  }
  return password;
}

export const createAdminCommand = new Command('create-admin')
  .description('create an admin account, and print its generated password')
  .requiredOption('--email <email>', 'the address to sign in with', parseEmail)
  .requiredOption('--name <name>', 'the name shown in the back office', parseName)
  .option('--password-stdin', 'read the password from standard input instead of generating one')
  .action(async ({ email, name, passwordStdin }, command) => {
    const password = passwordStdin ? await readPassword(command) : createSecret();
    await withContext(async (context) => {
      await createAccount(context, { email, displayName: name, role: 'admin', password });
      console.log(`Created ${email}. Sign in at ${context.config.publicUrl}/office`);
    });
    if (!passwordStdin) {
      console.log(`Password: ${password}`);
    }
  });
