import {
  assertAssigneeWorkIsKept,
  assertReviewHasImages,
  assertReviewIsValid,
  countSubmissions,
} from './invariants/continuous.js';
import { Model } from './Model.js';
import { isWriteRequest, SimulatedPhone } from './SimulatedPhone.js';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** Returns the id of the install that a write names in its body or its path. */
function getInstallId({ name, init: { body } }) {
  const bodyInstallId = body?.get?.('installId') ?? JSON.parse(body || '{}').installId;
  return bodyInstallId ?? ID_PATTERN.exec(name)?.[0];
}

/** One run's phones, installs and backup. */
export class SimulationContext {
  /** @type {SimulatedPhone[]} */
  phones = [];
  /** @type {Model[]} one for each install */
  models = [];
  backupId = null;
  startedAtMs = Date.now();
  counts = { faultCount: 0, reviewCount: 0, restoreCount: 0, conflictCount: 0 };
  /** The writes that have reached the server. */
  writeCount = 0;
  #textCount = 0;

  /** With `isSameAccount`, one technician has both phones. Otherwise the second starts empty. */
  static async create(backend, { deviceCounts, clockSkewsMs, isSameAccount }) {
    const context = new SimulationContext();
    context.backend = backend;
    context.technicians = [await backend.createAccount(), await backend.createAccount()];
    for (const deviceCount of deviceCounts) await context.createInstall(deviceCount);

    for (const [index, clockSkewMs] of clockSkewsMs.entries()) {
      const phone = new SimulatedPhone(
        { ...backend, createAuthorization: backend.authorize },
        {
          technician: context.technicians[isSameAccount ? 0 : index],
          clockSkewMs,
          observeRequest: (...parameters) => context.#observeRequest(...parameters),
        },
      );
      await phone.launch();
      await phone.openInstalls();
      context.phones.push(phone);
    }
    await context.createBackup();
    return context;
  }

  async createInstall(deviceCount) {
    const technicianId = this.technicians[0].id;
    this.models.push(new Model(await this.backend.createInstall({ technicianId, deviceCount })));
  }

  async createBackup() {
    this.backupId = await this.backend.backUpInstalls(this.listInstallIds());
  }

  listInstallIds() {
    return this.models.map(({ installId }) => installId);
  }

  createUniqueNumber() {
    this.#textCount += 1;
    return this.#textCount;
  }

  createUniqueText() {
    return `Text ${this.createUniqueNumber()}`;
  }

  /** Checks what a write does on the server. */
  async #observeRequest(phone, request, send) {
    if (!isWriteRequest(request)) return send();
    this.writeCount += 1;
    const model = this.models.find(({ installId }) => installId === getInstallId(request));
    const before = model && (await this.backend.getBundle(model.installId));
    const reply = await send();
    if (!before) return reply;

    const isAssignee = before.install.technicianId === phone.technician.id;
    if (isAssignee && !request.name.endsWith('/submit')) return reply;
    const after = await this.backend.getBundle(model.installId);
    if (!isAssignee) assertAssigneeWorkIsKept(before, after);
    if (countSubmissions(after) > countSubmissions(before)) {
      assertReviewIsValid(model, request.init.headers['Idempotency-Key'], after);
      if (!before.install.reviewedAt) await assertReviewHasImages(this.backend, model, after);
      Object.assign(model, { isUnderReview: true, wasSubmitted: true });
      this.counts.reviewCount += 1;
    }
    return reply;
  }
}
