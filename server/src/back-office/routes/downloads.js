import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { generateCsv } from '../../features/exports/service.js';
import { EXPORT_TABLES } from '../../features/exports/tables.js';
import { createHandoverReport } from '../../features/reports/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { readInstallQuery } from '../install-filters.js';

export function createDownloadRouter(context) {
  // A failure destroys the response, so the browser reports it instead of saving a partial file.
  async function sendCsv(request, response) {
    const { tableName } = request.params;
    requireRecord(Object.hasOwn(EXPORT_TABLES, tableName));
    const filters = readInstallQuery(request, response);
    response.attachment(`lineset-${tableName}-${filters.today}.csv`);
    try {
      await pipeline(generateCsv(context, tableName, { filters }), response);
    } catch (error) {
      const isCancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelled) context.logger.error({ err: error, tableName }, 'export failed');
    }
  }

  async function sendReport({ params }, response) {
    const report = requireRecord(await createHandoverReport(context, params.installId));
    response.attachment(report.fileName).send(report.content);
  }

  return Router()
    .get('/exports/:tableName.csv', sendCsv)
    .get('/installs/:installId/report.pdf', sendReport);
}
