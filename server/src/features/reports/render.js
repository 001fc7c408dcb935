import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { groupByEquipmentType } from '../../../domain/equipment.js';
import { isInstallApproved } from '../../../domain/install-status.js';
import { createDeviceBlocks } from './device-section.js';
import { EXCEPTION_SECTIONS } from './exception-sections.js';
import { formatDate, formatInstant } from './format.js';
import { createFlow, createSpacer, drawRule, drawSingleLine, joinBlocks } from './layout.js';
import {
  createHeading,
  createReadBackBlocks,
  createRemovedDeviceBlocks,
  createReviewBlocks,
  createSignOffBlocks,
  createSiteBlocks,
} from './summary-sections.js';
import { COLORS, FONT_PATHS, PAGE, TEXT_STYLES } from './theme.js';

const BANNER_HEIGHT = 84;
const LOGO_SIZE = 40;
const SUMMARY_SECTIONS = [
  ...EXCEPTION_SECTIONS,
  { title: 'Equipment and settings', createBlocks: createReadBackBlocks },
  { title: 'Removed from this install', createBlocks: createRemovedDeviceBlocks },
  { title: 'Manager sign-off', createBlocks: createSignOffBlocks },
  { title: 'Install team review', createBlocks: createReviewBlocks },
];

function createDocument({ install }) {
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: {
      top: PAGE.top,
      bottom: PAGE.height - PAGE.bottom,
      left: PAGE.left,
      right: PAGE.left,
    },
    font: FONT_PATHS.regular,
    bufferPages: true,
    lang: 'en',
    displayTitle: true,
    info: { Title: `Handover report: ${install.site.name}`, Author: 'Lineset' },
  });
  for (const [name, fontPath] of Object.entries(FONT_PATHS)) document.registerFont(name, fontPath);
  return document;
}

function drawBanner(document, logo) {
  const logoY = (BANNER_HEIGHT - LOGO_SIZE) / 2;
  document.rect(0, 0, PAGE.width, BANNER_HEIGHT).fill(COLORS.header);
  document.rect(0, BANNER_HEIGHT, PAGE.width, 3).fill(COLORS.accent);
  document.image(logo, PAGE.left, logoY, { width: LOGO_SIZE });

  const brand = { text: 'Lineset', style: { font: 'bold', size: 20, color: COLORS.onHeader } };
  drawSingleLine(document, brand, PAGE.left + LOGO_SIZE + 12, logoY + 8, PAGE.contentWidth / 2);
  const style = { font: 'regular', size: 14, color: COLORS.onHeaderMuted };
  const title = { text: 'Handover report', style, align: 'right' };
  drawSingleLine(document, title, PAGE.left, logoY + 13, PAGE.contentWidth);
}

function drawMarginLine(document, y, leftText, rightText) {
  const style = TEXT_STYLES.caption;
  const width = PAGE.contentWidth / 2;
  drawSingleLine(document, { text: leftText, style }, PAGE.left, y, width + 40);
  drawSingleLine(
    document,
    { text: rightText, style, align: 'right' },
    PAGE.left + width + 50,
    y,
    width - 50,
  );
}

function drawHeadersAndFooters(document, { install, createdAt }, continuedTitles) {
  const pageCount = document.bufferedPageRange().count;
  const header = `${install.site.name} · ${formatDate(install.scheduledDate)}`;
  const name = isInstallApproved(install.status) ? 'handover report' : 'draft handover report';
  const footer = `Lineset ${name} · Created ${formatInstant(createdAt)}`;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    if (pageIndex > 0) {
      const title = continuedTitles.get(pageIndex);
      drawMarginLine(document, 38, header, title ? `Continued: ${title}` : '');
      drawRule(document, 53);
    }
    drawRule(document, PAGE.bottom + 12);
    drawMarginLine(document, PAGE.bottom + 18, footer, `Page ${pageIndex + 1} of ${pageCount}`);
  }
}

async function addDeviceSections(document, flow, { evaluation, photosByDeviceId }) {
  const evaluations = groupByEquipmentType(evaluation.devices).flatMap((group) => group.devices);
  for (const [index, deviceEvaluation] of evaluations.entries()) {
    const { id, label } = deviceEvaluation.device;
    const blocks = createDeviceBlocks(document, deviceEvaluation, photosByDeviceId.get(id) ?? []);
    if (index === 0) {
      blocks[0] = joinBlocks([
        createHeading(document, 'Device details'),
        createSpacer(4),
        blocks[0],
      ]);
    }
    flow.addSection(blocks, { title: label, gap: 14, isKeptTogether: true });
    // Yields to the event loop, so that a large install does not block other requests.
    await setImmediate();
  }
}

/**
 * @param {import('./service.js').Report} report
 * @returns {Promise<Buffer>} the PDF
 */
export async function renderReport(report) {
  const document = createDocument(report);
  const flow = createFlow(document);

  drawBanner(document, report.logo);
  flow.moveTo(BANNER_HEIGHT);
  flow.addSection(createSiteBlocks(document, report), { title: 'Site' });
  for (const { title, createBlocks } of SUMMARY_SECTIONS) {
    const blocks = createBlocks(document, report);
    if (blocks.length === 0) continue;
    flow.addSection([createHeading(document, title), ...blocks], { title, gap: 14 });
  }
  await addDeviceSections(document, flow, report);
  drawHeadersAndFooters(document, report, flow.continuedTitles);

  document.end();
  return buffer(document);
}
