import {
  assertAssigneeWorkIsKept,
  assertRequestIsRejected,
  assertResponseRevealsNothing,
} from './invariants/access.js';
import {
  assertReviewHasImages,
  assertReviewIsValid,
  assertServedImageIsIntact,
  countSubmissions,
} from './invariants/continuous.js';
import { KEYS, Model } from './Model.js';
import { isWriteRequest, SimulatedPhone } from './SimulatedPhone.js';

const SUBMIT_REJECTION_CODES = ['submit_conditions_unmet', 'uploads_missing'];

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
  deactivatedTechnician = null;
  #fileNames = new Set();
  #textCount = 0;

  /** With `isSameAccount`, one technician has both phones. Otherwise the second starts empty. */
  static async create(backend, { deviceCounts, clockSkewsMs, isSameAccount }) {
    const context = new SimulationContext();
    context.backend = backend;
    context.technicians = [await backend.createAccount(), await backend.createAccount()];
    for (const deviceCount of deviceCounts) await context.createInstall(deviceCount);
    await context.#storeFutureNote(context.models[0]);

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

  /** Stores a note from an earlier release, whose phone had its clock a year ahead. */
  async #storeFutureNote(model) {
    const [technician] = this.technicians;
    const [deviceId] = model.plannedDeviceIds;
    const value = this.createUniqueText();
    await this.backend.storeFutureNote({
      installId: model.installId,
      deviceId,
      value,
      authorId: technician.id,
    });
    model.addEdit({ phone: { technician }, key: KEYS.answer(deviceId, 'note'), deviceId, value });
  }

  /** Returns each model with the server's bundle, which is null when a restore has lost the install. */
  loadInstalls() {
    return Promise.all(
      this.models.map(async (model) => ({
        model,
        bundle: await this.backend.getBundle(model.installId),
      })),
    );
  }

  /** Adds the names of the files that the installs refer to now, and returns all recorded so far. */
  async recordFileNames() {
    const fileNames = await this.backend.listFileNames(this.listInstallIds());
    fileNames.forEach((fileName) => this.#fileNames.add(fileName));
    return [...this.#fileNames];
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

  async #observeRequest(phone, request, send) {
    const model = this.models.find(({ installId }) => installId === getInstallId(request));
    const observed = { phone, model, request, send };
    const reply = await (isWriteRequest(request)
      ? this.#observeWrite(observed)
      : this.#observeRead(observed));
    if (phone.technician === this.deactivatedTechnician && !request.name.endsWith('/health')) {
      assertRequestIsRejected(request, reply, 'a deactivated account');
    }
    return reply;
  }

  /** Checks what the server returns of an install, and to whom. */
  async #observeRead({ phone, model, request, send }) {
    const reply = await send();
    if (!model || reply.status >= 400) return reply;
    if (request.name.startsWith('GET /media/')) assertServedImageIsIntact(model, request, reply);
    if (!model.wasReassigned) return reply;

    const { install } = await this.backend.getBundle(model.installId);
    if (install.technicianId !== phone.technician.id) {
      assertRequestIsRejected(request, reply, 'a former assignee');
    }
    return reply;
  }

  /** Checks what a write does on the server. */
  async #observeWrite({ phone, model, request, send }) {
    this.writeCount += 1;
    const before = model && (await this.backend.getBundle(model.installId));
    const reply = await send();
    if (!before) return reply;

    const isAssignee = before.install.technicianId === phone.technician.id;
    if (isAssignee && !request.name.endsWith('/submit')) return reply;
    const after = await this.backend.getBundle(model.installId);
    if (!isAssignee) {
      assertAssigneeWorkIsKept(model, before, after);
      assertResponseRevealsNothing(phone, model, request, reply);
    }
    const itemId = request.init.headers['Idempotency-Key'];
    if (SUBMIT_REJECTION_CODES.some((code) => reply.bytes.includes(code)))
      model.rejectedSubmitIds.add(itemId);
    if (countSubmissions(after) > countSubmissions(before)) {
      assertReviewIsValid(model, itemId, after);
      if (!before.install.reviewedAt) await assertReviewHasImages(this.backend, model, after);
      Object.assign(model, { isUnderReview: true, wasSubmitted: true });
      this.counts.reviewCount += 1;
    }
    return reply;
  }
}
