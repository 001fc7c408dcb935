import { evaluateInstall } from '../../../domain/evaluation.js';
import { listExceptions } from '../../../domain/exceptions.js';
import { formatAnswer } from '../../../domain/read-back.js';
import { describeException, EXCEPTION_LABELS } from '../../infrastructure/incident-labels.js';
import { EQUIPMENT_LABELS, STATUS_LABELS } from '../../infrastructure/labels.js';
import { capitalizeText } from '../../infrastructure/text-format.js';
import { getBundle } from '../installs/bundle.js';
import { escapeLeadingZero, escapeNumber } from './csv.js';
import { listCommissionedDevices } from './queries.js';

// Each table has `listRows`, which turns a page of installs into rows, and `columns`: a function from
// a row to its cell, by header. Every row has its install's fields.

const formatInstant = (instant) => instant?.slice(0, 19).replace('T', ' ');

const VISIT_COLUMNS = {
  Site: (row) => row.siteName,
  Address: (row) => row.addressLine,
  City: (row) => row.city,
  'Install date': (row) => row.scheduledDate,
  'Install status': (row) => (row.cancellationReason ? 'Cancelled' : STATUS_LABELS[row.status]),
  Technician: (row) => row.technicians[0]?.name,
  'Technician email': (row) => row.technicians[0]?.email,
};

/** These come last, because release 1's device export ends with Install ID. */
const IDENTITY_COLUMNS = {
  'Install ID': (row) => row.installId,
  'Store number': (row) => escapeLeadingZero(row.storeNumber ?? ''),
  State: (row) => row.state,
  'Postal code': (row) => escapeLeadingZero(row.postalCode ?? ''),
  Firm: (row) => row.technicians[0]?.firm,
  'Other technicians': (row) =>
    row.technicians
      .slice(1)
      .map(({ name }) => name)
      .join('; '),
};

const DEVICE_COLUMNS = {
  Device: (row) => row.label,
  'Equipment type': (row) => EQUIPMENT_LABELS[row.equipmentType],
  Serial: (row) => escapeNumber(row.serial ?? ''),
};

/** Calls `getRows(evaluation)` for each install, and adds the install's fields to its rows. */
async function listEvaluationRows(pool, installs, getRows) {
  const rows = [];
  for (const install of installs) {
    const evaluation = evaluateInstall(await getBundle(pool, install.installId));
    rows.push(...getRows(evaluation).map((row) => ({ ...row, ...install })));
  }
  return rows;
}

function getDeviceFields({ label, equipmentType, serial }) {
  return { label, equipmentType, serial };
}

function getAnswerRows({ devices }) {
  return devices.flatMap(({ device, steps }) =>
    steps.map(({ step, value, status }) => ({
      ...getDeviceFields(device),
      step,
      value,
      answerStatus: status,
    })),
  );
}

function getExceptionRows(evaluation) {
  return listExceptions(evaluation).map((exception) => ({
    ...(exception.device && getDeviceFields(exception.device)),
    type: exception.type,
    ...describeException(exception),
  }));
}

export const EXPORT_TABLES = {
  installs: {
    listRows: (_pool, installs) => installs,
    columns: {
      ...VISIT_COLUMNS,
      'Submitted at (UTC)': (row) => formatInstant(row.submittedAt),
      'Reviewed at (UTC)': (row) => formatInstant(row.reviewedAt),
      'Review comment': (row) => row.reviewComment,
      'Cancellation reason': (row) => row.cancellationReason,
      ...IDENTITY_COLUMNS,
      'Assigned to': (row) => row.assigneeName,
    },
  },
  devices: {
    async listRows(pool, installs) {
      const installsById = new Map(installs.map((install) => [install.installId, install]));
      const devices = await listCommissionedDevices(pool, [...installsById.keys()]);
      return devices.map((device) => ({ ...device, ...installsById.get(device.installId) }));
    },
    columns: {
      ...VISIT_COLUMNS,
      ...DEVICE_COLUMNS,
      Model: (row) => escapeNumber(row.model ?? ''),
      'Platform device ID': (row) => escapeNumber(row.platformDeviceId ?? ''),
      'Commissioned at (UTC)': (row) => formatInstant(row.commissionedAt),
      ...IDENTITY_COLUMNS,
      'Serial released at (UTC)': (row) => formatInstant(row.serialReleasedAt),
    },
  },
  answers: {
    listRows: (pool, installs) => listEvaluationRows(pool, installs, getAnswerRows),
    columns: {
      ...VISIT_COLUMNS,
      ...DEVICE_COLUMNS,
      Step: ({ step }) => step.label,
      'Step ID': ({ step }) => step.id,
      Answer: ({ step, value }) => {
        const text = formatAnswer(step, value) ?? '';
        return step.kind === 'identifier' ? escapeNumber(text) : text;
      },
      'Answer status': (row) => capitalizeText(row.answerStatus),
      ...IDENTITY_COLUMNS,
    },
  },
  problems: {
    listRows: (pool, installs) => listEvaluationRows(pool, installs, getExceptionRows),
    columns: {
      ...VISIT_COLUMNS,
      ...DEVICE_COLUMNS,
      Kind: (row) => EXCEPTION_LABELS[row.type],
      Summary: (row) => row.summary,
      Detail: (row) => row.detail,
      Note: (row) => row.note,
      ...IDENTITY_COLUMNS,
    },
  },
};
