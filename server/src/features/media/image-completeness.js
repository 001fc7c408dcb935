import fs from 'node:fs/promises';
import { crc32 } from '@node-rs/crc32';
import { loadSharp } from '../../infrastructure/sharp.js';

const JPEG_START_OF_SCAN = 0xda;
const JPEG_END = Buffer.from([0xff, 0xd9]);
const PNG_END = Buffer.from('IEND\xAE\x42\x60\x82', 'latin1');

const TAIL_BYTES = PNG_END.length;

export function hasEndMarker(tail) {
  return [JPEG_END, PNG_END].some((marker) => tail.subarray(-marker.length).equals(marker));
}

/** Skips a JPEG's metadata segments, in which a thumbnail has an end marker of its own. */
function findScanOffset(content) {
  let offset = 2;
  while (offset + 4 <= content.length && content[offset + 1] !== JPEG_START_OF_SCAN) {
    offset += 2 + content.readUInt16BE(offset + 2);
  }
  return offset;
}

async function canDecode(content) {
  const sharp = await loadSharp();
  try {
    await sharp(content, { failOn: 'warning' }).greyscale().raw().toBuffer();
    return true;
  } catch {
    return false;
  }
}

/**
 * Whether a JPEG or PNG has all of its pixels. Some cameras append data after the end marker, and
 * some encoders omit it.
 * @param {Buffer} content
 */
export async function isImageComplete(content, contentType) {
  if (contentType === 'image/png') return content.includes(PNG_END);
  return (
    content.includes(JPEG_END, findScanOffset(content)) ||
    canDecode(Buffer.concat([content, JPEG_END]))
  );
}

/**
 * Whether a stored file exists, has its recorded size, and holds a complete image. With a
 * `checksum`, the whole file is read and compared.
 * @param {{ bytes: number, contentType: string, checksum: number | null }} media
 */
export async function isFileIntact(filePath, { bytes, contentType, checksum }) {
  let file;
  try {
    file = await fs.open(filePath);
    const { size } = await file.stat();
    if (size < Math.max(bytes - JPEG_END.length, TAIL_BYTES)) return false;
    if (checksum !== null && size === bytes) return crc32(await file.readFile()) === checksum;
    const { buffer } = await file.read(Buffer.alloc(TAIL_BYTES), 0, TAIL_BYTES, size - TAIL_BYTES);
    return hasEndMarker(buffer) || (await isImageComplete(await file.readFile(), contentType));
  } catch (error) {
    if (error.code === 'ENOENT') return false;
    throw error;
  } finally {
    await file?.close();
  }
}
