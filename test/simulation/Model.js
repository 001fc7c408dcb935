/** What the app has shown as saved, in plain maps. It shares no code with the app or the server. */
export class Model {
  /** By id: `{ label, answers (value by step id), photos (Base64 by id), isCommissionRequested }`. */
  devices = new Map();
  /** `{ id, base64, managerName }`, or null. */
  signature = null;
  questionTexts = [];
  deletedMediaIds = [];
  /** The office has removed these. A phone shows them until it pulls. */
  removedDeviceIds = new Set();
  submitCount = 0;
  isAssigned = true;
  wasReassigned = false;

  addDevice(deviceId, label) {
    const device = { label, answers: new Map(), photos: new Map(), isCommissionRequested: false };
    this.devices.set(deviceId, device);
  }

  deleteDevice(deviceId) {
    this.deletedMediaIds.push(...this.devices.get(deviceId).photos.keys());
    this.devices.delete(deviceId);
  }

  setAnswer(deviceId, stepId, value) {
    const device = this.devices.get(deviceId);
    device.answers.set(stepId, value);
    if (stepId === 'serial') device.isCommissionRequested = false;
  }

  deletePhoto(deviceId, photoId) {
    this.devices.get(deviceId).photos.delete(photoId);
    this.deletedMediaIds.push(photoId);
  }

  replaceSignature(signature) {
    if (this.signature) this.deletedMediaIds.push(this.signature.id);
    this.signature = signature;
  }

  /** Returns `[id, device]` for each device that is still part of the install. */
  listDevices() {
    return [...this.devices].filter(([deviceId]) => !this.removedDeviceIds.has(deviceId));
  }
}
