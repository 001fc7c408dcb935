export * from './diagnostics.js';
export * from './edits.js';
export * from './images.js';
export * from './preferences.js';
export * from './questions.js';
export * from './review.js';
export * from './session.js';
export * from './sync.js';
