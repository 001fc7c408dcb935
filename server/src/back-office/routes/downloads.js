import { Router } from 'express';
import { z } from 'zod';
import { generateCsv } from '../../features/exports/service.js';
import { EXPORT_TABLES } from '../../features/exports/tables.js';
import { PAPER_SIZES } from '../../features/reports/paper-sizes.js';
import { createHandoverReport } from '../../features/reports/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { readInstallQuery } from '../install-filters.js';
import { sendStream } from '../send-stream.js';

const paperSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(Object.keys(PAPER_SIZES)))
  .default('letter');

export function createDownloadRouter(context) {
  async function sendCsv(request, response) {
    const { tableName } = request.params;
    requireRecord(Object.hasOwn(EXPORT_TABLES, tableName));
    const filters = readInstallQuery(request, response);
    response.attachment(`lineset-${tableName}-${filters.today}.csv`);
    await sendStream(generateCsv(context, tableName, { filters }), response);
  }

  async function sendReport({ params, query, socket }, response) {
    const paper = requireRecord(paperSchema.safeParse(query.paper).data);
    const controller = new AbortController();
    const { signal } = controller;
    response.once('close', () => controller.abort());
    if (response.closed) return;
    // The socket is idle until the report is complete, so its timeout is suspended until then.
    const idleTimeoutMs = socket.timeout;
    socket.setTimeout(0);
    try {
      const report = requireRecord(
        await createHandoverReport(context, params.installId, { paper, signal }).finally(() =>
          socket.setTimeout(idleTimeoutMs),
        ),
      );
      response.attachment(report.fileName).set('Content-Length', report.bytes);
      await sendStream(report.content, response);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  return Router()
    .get('/exports/:tableName.csv', sendCsv)
    .get('/installs/:installId/report.pdf', sendReport);
}
