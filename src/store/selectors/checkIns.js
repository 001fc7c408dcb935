import { getCheckIns } from '@repositories/storage/checkIns.js';

export const selectCheckIns = ({ tables }, installId) => getCheckIns(tables, installId);
