import { Router } from 'express';
import {
  deleteReviewPresence,
  findPresence,
  upsertReviewPresence,
} from '../../features/presence/queries.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { verifyCsrfToken } from '../session.js';

/** Answers `scripts/review-presence.js`. Presence changes no revision, so phones download nothing. */
export function createPresenceRouter({ pool }) {
  async function savePresence({ params }, response) {
    const presence = requireRecord(await findPresence(pool, params.installId));
    await upsertReviewPresence(pool, { ...params, reviewerId: response.locals.account.id });
    response.render('reviews/_presence', { presence });
  }

  async function deletePresence({ params }, response) {
    await deleteReviewPresence(pool, { ...params, reviewerId: response.locals.account.id });
    response.status(204).end();
  }

  const router = Router();
  router
    .route('/installs/:installId/presence/:pageId')
    .all(verifyCsrfToken)
    .put(savePresence)
    .delete(deletePresence);
  return router;
}
