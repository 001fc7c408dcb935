import Papa from 'papaparse';
import { getLinkUrl } from '../accounts/links.js';
import { formatCsvLines } from './csv.js';

/**
 * Formats the links of an account import as a CSV file, such as for a mail merge.
 * @param {{ displayName: string, email: string, firm: string | null, token: string }[]} invitations
 */
export function formatInvitationCsv(config, invitations) {
  const records = invitations.map(({ displayName, email, firm, token }) => [
    displayName,
    email,
    firm,
    getLinkUrl(config, token),
  ]);
  const header = ['Name', 'Email', 'Firm', 'Invitation link'];
  return Papa.BYTE_ORDER_MARK + formatCsvLines([header, ...records]);
}
