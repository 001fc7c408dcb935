import { register } from 'node:module';

register('./aliasHooks.js', import.meta.url);
