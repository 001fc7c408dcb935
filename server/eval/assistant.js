import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { program } from 'commander';
import { readGuideDirectory } from '../src/features/publishing/index.js';
import { measureQuestions, measureRemovedFolds } from './metrics.js';

/** Reads `{ questions, sections }`, or `{ questions, guideDirectory }` relative to the file. */
async function readQuestionSet(filePath) {
  const { questions, sections, guideDirectory } = JSON.parse(await readFile(filePath, 'utf8'));
  if (!questions?.length || !(sections || guideDirectory)) {
    throw new Error(`${filePath} must contain questions, and either sections or guideDirectory`);
  }
  if (sections) return { questions, sections };
  const guide = await readGuideDirectory(path.resolve(path.dirname(filePath), guideDirectory));
  return { questions, sections: guide.sections };
}

function formatRatio({ count, total }) {
  return total === 0 ? 'n/a' : `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}

async function printReport(file) {
  // npm runs scripts in the package directory; INIT_CWD is where the command was typed.
  const { sections, questions } = await readQuestionSet(
    path.resolve(process.env.INIT_CWD ?? '', file),
  );
  const metrics = measureQuestions(sections, questions);
  const rows = [
    ['Sections', sections.length],
    ['Top-1', formatRatio(metrics.top1)],
    ['Top-3', formatRatio(metrics.top3)],
    ['Coverage (answerable, answered)', formatRatio(metrics.coverage)],
    ['Precision of those answers', formatRatio(metrics.precision)],
    ['Answered with the right section', formatRatio(metrics.correctAnswers)],
    ['Answered with the right passage', formatRatio(metrics.correctPassages)],
    ['False-answer rate (unanswerable)', formatRatio(metrics.falseAnswers)],
    ['Answered with its fold removed', formatRatio(measureRemovedFolds(sections, questions))],
    ['Latency p95', `${metrics.p95Ms.toFixed(2)} ms`],
  ];
  for (const [label, value] of rows) console.log(`${label.padEnd(34)}${value}`);
}

await program
  .name('eval:assistant')
  .description('Measures guide search and the assistant on a labelled question set.')
  .argument('<file>', 'question set (JSON)')
  .action((file) => printReport(file).catch((error) => program.error(error.message)))
  .parseAsync();
