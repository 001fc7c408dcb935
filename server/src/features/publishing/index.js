export { publishGuide } from './guide-publication.js';
export { readGuide } from './guide-source.js';
export { ContentError } from './problems.js';
export { publishTemplates } from './template-publication.js';
export { readTemplateFile } from './template-file.js';
