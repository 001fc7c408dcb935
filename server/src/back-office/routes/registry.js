import { Router } from 'express';
import { z } from 'zod';
import { releaseSerial } from '../../features/commissioning/release.js';
import { findReplacement } from '../../features/registry/fault-queries.js';
import { findRegistryEntry } from '../../features/registry/queries.js';
import { searchRegistry } from '../../features/registry/search.js';
import { clearSerialFault } from '../../features/registry/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { getIdempotencyKey, handleForm, redirectWithMessage } from '../forms.js';
import { readListQuery } from '../lists.js';

const releaseSchema = z.object({ installId: z.guid() });

export function createRegistryRouter(context) {
  const { pool } = context;

  async function showList(request, response) {
    const page = await searchRegistry(pool, readListQuery(request, response));
    response.render('registry/list', { page });
  }

  async function showEntry({ params }, response) {
    const entry = requireRecord(await findRegistryEntry(pool, params.serial));
    const replacement = entry.faultyAt && (await findReplacement(pool, entry.serial));
    response.render('registry/show', { replacement, entry });
  }

  async function submitRelease(request, response) {
    const { serial } = request.params;
    await releaseSerial(context, {
      ...releaseSchema.parse(request.body),
      serial,
      actorId: response.locals.account.id,
      idempotencyKey: getIdempotencyKey(request),
    });
    await redirectWithMessage(
      response,
      `/office/registry/${encodeURIComponent(serial)}`,
      'Serial released. It can be commissioned again.',
    );
  }

  async function submitFaultClearance({ params: { serial } }, response) {
    await clearSerialFault(context, { serial, actorId: response.locals.account.id });
    await redirectWithMessage(
      response,
      `/office/registry/${encodeURIComponent(serial)}`,
      'Fault cleared.',
    );
  }

  return Router()
    .get('/', showList)
    .get('/:serial', showEntry)
    .post('/:serial/clear-fault', handleForm(submitFaultClearance, showEntry))
    .post('/:serial', handleForm(submitRelease, showEntry));
}
