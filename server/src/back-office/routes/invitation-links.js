import { Router } from 'express';
import { formatInvitationCsv } from '../../features/exports/invitation-export.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { decryptToken, encryptToken } from '../session-tokens.js';
import { saveSession } from '../session.js';

// `account_links` has only a link's hash, so the session holds an import's links for the download.

export const LINKS_URL = '/office/imports/accounts/links';

/** Stores an import's links, after those of earlier imports that have not been downloaded. */
export function storeInvitations(config, session, uploadId, invitations) {
  const newEmails = new Set(invitations.map(({ email }) => email));
  const keptInvitations = (session.invitations ?? []).filter(
    ({ email, isDownloaded }) => !isDownloaded && !newEmails.has(email),
  );
  const newInvitations = invitations.map(({ token, ...person }) => ({
    ...person,
    encryptedToken: encryptToken(config, token),
    uploadId,
  }));
  session.invitations = [...keptInvitations, ...newInvitations];
}

export function createInvitationLinkRouter({ config }) {
  function showLinks({ session }, response) {
    const invitations = requireRecord(session.invitations);
    response.render('imports/links', {
      title: 'Invitation links',
      section: 'accounts',
      invitations,
    });
  }

  async function sendLinks(request, response) {
    const invitations = requireRecord(request.session.invitations);
    request.session.invitations = invitations.map((each) => ({ ...each, isDownloaded: true }));
    await saveSession(request);
    const links = invitations.map((each) => ({
      ...each,
      token: decryptToken(config, each.encryptedToken),
    }));
    response.attachment('lineset-invitation-links.csv').send(formatInvitationCsv(config, links));
  }

  return Router().get('/links', showLinks).get('/links.csv', sendLinks);
}
