import { z } from 'zod';
import { acquireAdvisoryLock } from '../../infrastructure/database/transaction.js';
import { createFirmResolver } from '../accounts/firms.js';
import { issueLink } from '../accounts/links.js';
import { insertAccount } from '../accounts/queries.js';
import { ACCOUNT_LIMITS, applyAccountDetails } from '../accounts/service.js';
import { CellError, parseEmailCell, parseTextCell, quoteCell } from './cell.js';
import { normalizeName } from './header.js';
import { createProblem } from './problem-list.js';
import { listAccountsByEmail } from './queries.js';
import { readTable } from './table.js';

const MAX_ACCOUNT_COUNT = 5000;
const DEFAULT_ROLE = 'technician';
const ROLES_BY_NAME = new Map([
  ['technician', 'technician'],
  ['installer', 'technician'],
  ['reviewer', 'reviewer'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
]);
const DETAIL_LABELS = { displayName: 'Name', firm: 'Firm' };

function parseRoleCell(text) {
  const role = text === '' ? null : ROLES_BY_NAME.get(normalizeName(text));
  if (role === undefined) {
    throw new CellError(`${quoteCell(text)} is not a role. Use Technician, Reviewer or Admin.`);
  }
  return role;
}

/** Applies the invitation form's rule, so that the account's page can save the address again. */
function parseAccountEmailCell(text) {
  const email = parseEmailCell(text);
  if (!z.email().safeParse(email).success) {
    throw new CellError(`${quoteCell(text)} is not an email address.`);
  }
  return email;
}

const COLUMNS = [
  {
    key: 'displayName',
    names: ['Name', 'Full name', 'Display name', 'Technician name'],
    fallbackNames: ['Technician', 'Installer'],
    isRequired: true,
    parse: (text) => parseTextCell(text, { maxLength: ACCOUNT_LIMITS.displayName }),
  },
  {
    key: 'email',
    names: ['Email', 'Email address', 'Technician email'],
    isRequired: true,
    parse: parseAccountEmailCell,
  },
  { key: 'role', names: ['Role'], parse: parseRoleCell },
  {
    key: 'firm',
    names: ['Firm', 'Company', 'Contractor'],
    parse: (text) => parseTextCell(text, { maxLength: ACCOUNT_LIMITS.firm }),
  },
];

/** Returns one row for each email. */
function getDistinctRows(table, resolveFirm) {
  const rowsByEmail = new Map();
  for (const tableRow of table.rows) {
    const { rowNumber, displayName, email, role = null, firm } = tableRow;
    const values = { displayName, email, role, firm: resolveFirm(firm) };
    const firstRow = rowsByEmail.get(email);
    if (!firstRow) {
      rowsByEmail.set(email, { rowNumber, values, action: 'add', changes: [] });
    } else if (JSON.stringify(firstRow.values) === JSON.stringify(values)) {
      const message = `This repeats row ${firstRow.rowNumber}, and is imported once.`;
      table.warnings.add(createProblem(table, tableRow, null, message));
    } else {
      const message = `Row ${firstRow.rowNumber} has the same email, with other details.`;
      table.errors.add(createProblem(table, tableRow, 'email', message));
    }
  }
  return rowsByEmail;
}

/** A file never changes who has access, which takes a decision on the account's own page. */
function findAccessConflict({ role }, account) {
  if (!account.isActive) return 'This account is deactivated. Reactivate it on its page.';
  return role && role !== account.role
    ? `This account’s role is ${account.role}. Change it on the account’s page.`
    : null;
}

function compareWithAccount(row, account) {
  const reason = findAccessConflict(row.values, account);
  if (reason) return Object.assign(row, { account, action: 'refuse', reason });

  row.details = { displayName: account.displayName, email: account.email, firm: account.firm };
  for (const [field, label] of Object.entries(DETAIL_LABELS)) {
    const value = row.values[field];
    if (value === null || value === account[field]) continue;
    row.changes.push({ label, from: account[field], to: value });
    row.details[field] = value;
  }
  if (account.needsInvitation)
    row.changes.push({ label: 'Invitation', from: 'Expired', to: 'New' });
  return Object.assign(row, { account, action: row.changes.length > 0 ? 'update' : 'skip' });
}

/** @type {import('./service.js').Importer} */
export const accountImporter = {
  columns: COLUMNS,
  auditEventType: 'accounts_imported',
  acquireLock: (client) => acquireAdvisoryLock(client, 'account-import'),

  async planImport(client, content, options) {
    const table = await readTable(content, COLUMNS, options);
    if (table.rows.length > MAX_ACCOUNT_COUNT) {
      const message = `A file can have at most ${MAX_ACCOUNT_COUNT.toLocaleString('en')} accounts. Split it.`;
      table.errors.add({ rowNumber: null, column: null, message });
      return { ...table, rows: [] };
    }
    const rowsByEmail = getDistinctRows(table, await createFirmResolver(client));
    for (const account of await listAccountsByEmail(client, [...rowsByEmail.keys()])) {
      compareWithAccount(rowsByEmail.get(account.email), account);
    }
    return { ...table, rows: [...rowsByEmail.values()] };
  },

  async applyImport(client, rows, { actorId }) {
    const invitations = [];
    async function invite(account, { displayName, email, firm }) {
      const { token } = await issueLink(client, { account, actorId });
      invitations.push({ displayName, email, firm, token });
    }
    for (const { action, values, account, details } of rows) {
      if (action === 'add') {
        const role = values.role ?? DEFAULT_ROLE;
        await invite(await insertAccount(client, { ...values, role }), values);
      } else if (action === 'update') {
        await applyAccountDetails(client, { account, details, actorId });
        if (account.needsInvitation) await invite(account, details);
      }
    }
    return { invitations };
  },
};
