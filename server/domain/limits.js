/** The app keeps users inside these limits, and the server rejects values that exceed them. */
export const LIMITS = Object.freeze({
  jsonBodyBytes: 1024 * 1024,
  answersPerRequest: 500,
  mediaBytes: 10 * 1024 * 1024,
  mediaPixels: 50_000_000,
  devicesPerInstall: 500,
  photosPerStep: 20,
  incidentsPerInstall: 5000,
  identifierLength: 512,
  questionLength: 1000,
  noteLength: 4000,
  setpointLength: 32,
  wireColorLength: 40,
  deviceLabelLength: 80,
  managerNameMinLength: 2,
  managerNameMaxLength: 80,
  csvBytes: 20 * 1024 * 1024,
});
