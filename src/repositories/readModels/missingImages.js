import { weakMapMemoize } from '@reduxjs/toolkit';

import { isInstallOpen } from '@domain/install-status.js';

import { EMPTY_ARRAY } from '../storage/tables.js';
import { getAttachments } from './attachments.js';
import { getDeviceViews, getSignature } from './localView.js';

const findMissingImages = weakMapMemoize((deviceViews, attachments, signature) => [
  ...[...deviceViews.flatMap(({ photos }) => photos), ...attachments]
    .filter(({ localUri }) => !localUri)
    .map(({ id, deviceId, bytes }) => ({ kind: 'photo', id, deviceId, bytes })),
  ...(signature && !signature.imageUri
    ? [{ kind: 'signature', id: signature.id, deviceId: null }]
    : []),
]);

/**
 * Lists the photos, attachments and signature of an open, downloaded install that only the server has.
 * @returns {{ kind: 'photo' | 'signature', id: string, deviceId: string | null, bytes?: number }[]}
 */
export function listMissingImages(tables, installId) {
  const install = tables.installs[installId];
  const isOpen = install?.isListed && isInstallOpen(install.summary.status);
  const deviceViews = isOpen && getDeviceViews(tables, installId);
  return deviceViews
    ? findMissingImages(
        deviceViews,
        getAttachments(tables, installId),
        getSignature(tables, installId),
      )
    : EMPTY_ARRAY;
}
