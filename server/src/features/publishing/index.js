export { readGuideDirectory } from './guide-directory.js';
export { ContentError } from './problems.js';
export { publishGuide, publishTemplates } from './service.js';
export { readTemplateFile } from './template-file.js';
