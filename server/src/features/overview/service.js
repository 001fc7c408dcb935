import { addCalendarDays, getWeekStart } from '../../infrastructure/calendar.js';
import { describeReason } from '../../infrastructure/incident-labels.js';
import { countInstallsByView, listInstalls } from '../installs/list-queries.js';
import { getTemplateSteps } from '../templates/service.js';
import { countFirstDecisions, countReturnsByStep, getMedianWaitMs } from './decision-queries.js';
import { countFlagsByReason } from './flag-reason-queries.js';
import { countInstallsByWeek, getOpenQuestions } from './queries.js';

const UPCOMING_WEEK_COUNT = 4;
const LISTED_STEP_COUNT = 6;
const COUNTED_VIEWS = [
  'today',
  'overdue',
  'awaitingReview',
  'unassigned',
  'needsReassignment',
  'endedEarly',
];

/** Lists `weekCount` weeks up to the current one, and then the upcoming ones. Weeks start on Monday. */
async function listWeeks(client, { today, weekCount }) {
  const weeks = Array.from({ length: weekCount + UPCOMING_WEEK_COUNT }, (_, index) => {
    const from = addCalendarDays(getWeekStart(today), (index + 1 - weekCount) * 7);
    return { from, to: addCalendarDays(from, 6), isCurrent: index + 1 === weekCount };
  });
  const counts = await countInstallsByWeek(client, { from: weeks[0].from, to: weeks.at(-1).to });
  return weeks.map((week) => ({
    ...week,
    installCount: 0,
    approvedCount: 0,
    ...counts.find(({ from }) => from === week.from),
  }));
}

function sumField(rows, name) {
  return rows.reduce((sum, row) => sum + row[name], 0);
}

/** Adds up rows of first decisions. `share` is from 0 to 1, or null without decisions. */
function getApprovalShare(rows) {
  const approvedCount = sumField(rows, 'approvedCount');
  const decisionCount = sumField(rows, 'decisionCount');
  return {
    approvedCount,
    decisionCount,
    share: decisionCount > 0 ? approvedCount / decisionCount : null,
  };
}

function sortByShare(rows) {
  return rows.toSorted(
    (first, second) => second.share - first.share || second.decisionCount - first.decisionCount,
  );
}

async function getFirstTimeApproval(client, weekCount) {
  const rows = await countFirstDecisions(client, weekCount);
  const firms = [...new Set(rows.map(({ firm }) => firm))];
  return {
    ...getApprovalShare(rows),
    byFirm: sortByShare(
      firms.map((firm) => ({ firm, ...getApprovalShare(rows.filter((row) => row.firm === firm)) })),
    ),
    byTechnician: sortByShare(rows.map((row) => ({ ...row, ...getApprovalShare([row]) }))),
  };
}

async function listReturnedSteps(context, weekCount) {
  const rows = await countReturnsByStep(context.pool, weekCount, LISTED_STEP_COUNT);
  const returnedSteps = [];
  for (const { stepId, templateVersion, returnCount } of rows) {
    const steps = await getTemplateSteps(context, context.pool, templateVersion);
    returnedSteps.push({ step: steps.find(({ id }) => id === stepId), returnCount });
  }
  return returnedSteps;
}

/** Lists the distinct reasons on the first page of the visits that ended early. */
async function listEarlyDepartureReasons(client) {
  const { rows } = await listInstalls(client, { view: 'endedEarly' });
  return [...new Set(rows.map(({ earlyDeparture }) => describeReason(earlyDeparture)))];
}

/**
 * Returns the figures of the office's home page. docs/rollout.md defines each one.
 * @param {{ today: string, weekCount: number }} period
 */
export async function getOverview(context, { today, weekCount }) {
  const { pool } = context;
  const [counts, weeks, questions, medianWaitMs, firstTimeApproval, returnedSteps, flagReasons] =
    await Promise.all([
      countInstallsByView(pool, { today }, COUNTED_VIEWS),
      listWeeks(pool, { today, weekCount }),
      getOpenQuestions(pool),
      getMedianWaitMs(pool, weekCount),
      getFirstTimeApproval(pool, weekCount),
      listReturnedSteps(context, weekCount),
      countFlagsByReason(pool, weekCount),
    ]);
  return {
    counts,
    earlyDepartureReasons: counts.endedEarly > 0 ? await listEarlyDepartureReasons(pool) : [],
    weeks,
    installCount: sumField(weeks, 'installCount'),
    approvedCount: sumField(weeks, 'approvedCount'),
    questions,
    medianWaitMs,
    firstTimeApproval,
    returnedSteps,
    flagReasons,
  };
}
