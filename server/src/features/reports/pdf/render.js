import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { isInstallApproved } from '../../../../domain/install-status.js';
import { PAPER_SIZES } from '../paper-sizes.js';
import { createDeviceSections } from './device-section.js';
import { createExceptionSections } from './exception-sections.js';
import { createFirstPage } from './first-page.js';
import { formatDate, formatInstant } from './format.js';
import { loadLogo } from './images.js';
import { createHeading, createSpacer, drawRule } from './layout.js';
import { paginateSections } from './pagination.js';
import { buildReport } from './report.js';
import { drawSingleLine } from './text.js';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from './theme.js';

const BANNER_HEIGHT = 60;
const LOGO_SIZE = 32;
const FIRST_PAGE_TOP = BANNER_HEIGHT + 12;
const PAGE_TOP = 56;
const BOTTOM_MARGIN = 56;
const MARGIN_NOTE_WIDTH = 160;

const getLeftMargin = (document) => (document.page.width - CONTENT_WIDTH) / 2;

/** @returns {import('./pagination.js').Page[]} */
function layOutPages(report, bottom) {
  const { blocks, deferredTable } = createFirstPage(report, bottom - FIRST_PAGE_TOP);
  const sections = [
    ...createExceptionSections(report),
    { title: 'Equipment and settings', blocks: deferredTable },
  ]
    .filter((section) => section.blocks.length > 0)
    .map((section) => ({
      ...section,
      blocks: [createSpacer(14), createHeading(section.title), ...section.blocks],
    }));
  sections.push(...createDeviceSections(report));
  return [{ blocks }, ...paginateSections(sections, bottom - PAGE_TOP)];
}

async function drawBanner(document) {
  const [x, logoY] = [-getLeftMargin(document), (BANNER_HEIGHT - LOGO_SIZE) / 2];
  document.rect(x, 0, document.page.width, BANNER_HEIGHT).fill(COLORS.header);
  document.rect(x, BANNER_HEIGHT, document.page.width, 3).fill(COLORS.accent);
  document.image(await loadLogo(), 0, logoY, { width: LOGO_SIZE });

  const brand = { text: 'Lineset', style: { font: 'bold', size: 18, color: COLORS.onHeader } };
  drawSingleLine(document, brand, LOGO_SIZE + 10, logoY + 5, CONTENT_WIDTH / 2);
  const style = { font: 'regular', size: 14, color: COLORS.onHeaderMuted };
  const title = { text: 'Handover report', style, align: 'right' };
  drawSingleLine(document, title, 0, logoY + 8, CONTENT_WIDTH);
}

function drawMarginLine(document, y, leftText, rightText) {
  const style = TEXT_STYLES.caption;
  const noteX = CONTENT_WIDTH - MARGIN_NOTE_WIDTH;
  drawSingleLine(document, { text: leftText, style }, 0, y, noteX - 10);
  drawSingleLine(document, { text: rightText, style, align: 'right' }, noteX, y, MARGIN_NOTE_WIDTH);
}

function drawHeader(document, { install }, { continuedTitle }) {
  const text = `${formatDate(install.scheduledDate)} · ${install.site.name}`;
  drawMarginLine(document, PAGE_TOP - 21, text, continuedTitle && `Continued: ${continuedTitle}`);
  drawRule(document, PAGE_TOP - 6);
}

async function drawPages(document, report, { width, height }) {
  const bottom = height - BOTTOM_MARGIN;
  const pages = layOutPages(report, bottom);
  const name = isInstallApproved(report.install.status)
    ? 'handover report'
    : 'draft handover report';
  const footer = `Lineset ${name} · Created ${formatInstant(new Date(), report.timeZone)}`;

  for (const [index, page] of pages.entries()) {
    document.addPage({ size: [width, height], margin: 0 }).translate(getLeftMargin(document), 0);
    if (index === 0) await drawBanner(document);
    else drawHeader(document, report, page);
    let y = index === 0 ? FIRST_PAGE_TOP : PAGE_TOP;
    for (const block of page.blocks) {
      await block.draw(document, y);
      y += block.height;
    }
    drawRule(document, bottom + 10);
    drawMarginLine(document, bottom + 16, footer, `Page ${index + 1} of ${pages.length}`);
    // Lets the stream write what has been drawn.
    await setImmediate();
  }
  document.end();
}

/**
 * Writes the PDF a page at a time. All pages are laid out first, without their images.
 * @param {import('../service.js').ReportRecords} records
 * @param {{ paper: keyof typeof PAPER_SIZES, output: import('node:stream').Writable }} options
 */
export async function renderReport(records, { paper, output }) {
  const report = buildReport(records);
  const document = new PDFDocument({
    autoFirstPage: false,
    font: null,
    lang: 'en',
    displayTitle: true,
    info: { Title: `Handover report: ${report.install.site.name}`, Author: 'Lineset' },
  });
  await Promise.all([pipeline(document, output), drawPages(document, report, PAPER_SIZES[paper])]);
}
