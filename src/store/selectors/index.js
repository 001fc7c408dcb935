export * from './app.js';
export * from './checkout.js';
export * from './incidents.js';
export * from './devices.js';
export * from './installs.js';
export * from './questions.js';
export * from './survey.js';
export * from './syncStatus.js';
