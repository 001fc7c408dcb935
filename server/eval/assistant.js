import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { program } from 'commander';
import { readGuide } from '../src/features/publishing/index.js';
import { measureQuestions, measureRemovedFolds } from './metrics.js';

/** Reads `questions`, `sections` or `guideDirectory`, and the optional `templateFile`. */
async function readQuestionSet(filePath) {
  const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));
  const resolvePath = (relativePath) => path.resolve(path.dirname(filePath), relativePath);
  const { questions, sections, guideDirectory, templateFile } = await readJson(filePath);
  if (!questions?.length || !(sections || guideDirectory)) {
    throw new Error(`${filePath} must contain questions, and either sections or guideDirectory`);
  }
  return {
    questions,
    sections: sections ?? (await readGuide(resolvePath(guideDirectory))).sections,
    steps: templateFile ? (await readJson(resolvePath(templateFile))).steps : [],
  };
}

function formatRatio({ count, total }) {
  return total === 0 ? 'n/a' : `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}

async function printReport(file, { plain }) {
  // npm runs scripts in the package directory; INIT_CWD is where the command was typed.
  const { sections, questions, steps } = await readQuestionSet(
    path.resolve(process.env.INIT_CWD ?? '', file),
  );
  const metrics = measureQuestions(sections, questions, { steps, isPlain: plain });
  const rows = [
    ['Sections', sections.length],
    ['Top-1', formatRatio(metrics.top1)],
    ['Top-3', formatRatio(metrics.top3)],
    ['Coverage (answerable, answered)', formatRatio(metrics.coverage)],
    ['Precision of those answers', formatRatio(metrics.precision)],
    ['Answered with the right section', formatRatio(metrics.correctAnswers)],
    ['Answered with the right passage', formatRatio(metrics.correctPassages)],
    ['Right section cited or suggested', formatRatio(metrics.citedOrSuggested)],
    ['False-answer rate (unanswerable)', formatRatio(metrics.falseAnswers)],
    ['On a step: right section', formatRatio(metrics.correctOnStep)],
    ['On a step: other equipment', formatRatio(metrics.otherEquipment)],
    ['Answered with its fold removed', formatRatio(measureRemovedFolds(sections, questions))],
    ['Latency p95', `${metrics.p95Ms.toFixed(2)} ms`],
  ];
  for (const [label, value] of rows) console.log(`${label.padEnd(34)}${value}`);
}

await program
  .name('eval:assistant')
  .description('Measures guide search and the assistant on a labelled question set.')
  .argument('<file>', 'question set (JSON)')
  .option('--plain', "ignore the guide's example questions and equipment marks")
  .action((file, options) =>
    printReport(file, options).catch((error) => program.error(error.message)),
  )
  .parseAsync();
