import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { generateDeviceCsv } from '../../features/exports/device-export.js';
import { createHandoverReport } from '../../features/reports/service.js';
import { requireRecord } from '../../infrastructure/errors.js';

export function createDownloadRouter(context) {
  // A failure destroys the response, so the browser reports it instead of saving a partial file.
  async function sendDeviceCsv(_request, response) {
    response.attachment(`lineset-devices-${new Date().toISOString().slice(0, 10)}.csv`);
    try {
      await pipeline(generateDeviceCsv(context), response);
    } catch (error) {
      const isCancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelled) context.logger.error({ err: error }, 'device export failed');
    }
  }

  async function sendReport({ params }, response) {
    const report = requireRecord(await createHandoverReport(context, params.installId));
    response.attachment(report.fileName).send(report.content);
  }

  return Router()
    .get('/exports/devices.csv', sendDeviceCsv)
    .get('/installs/:installId/report.pdf', sendReport);
}
