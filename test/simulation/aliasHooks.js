import { readFileSync } from 'node:fs';

const rootUrl = new URL('../../', import.meta.url);
const { paths } = JSON.parse(readFileSync(new URL('jsconfig.json', rootUrl))).compilerOptions;

/** A Node.js module hook that resolves the aliases in jsconfig.json, as Metro and Jest do. */
export function resolve(specifier, context, nextResolve) {
  const [alias, ...segments] = specifier.split('/');
  const target = paths[`${alias}/*`]?.[0].replace('*', segments.join('/'));
  return nextResolve(target ? new URL(target, rootUrl).href : specifier, context);
}
