import { readdirSync } from 'node:fs';

/**
 * A feature may import only the features before it, so no two directories import each other. Insert
 * a new feature after the last one that it imports.
 */
const FEATURE_ORDER = [
  // Entities
  'audit',
  'accounts',
  'api-keys',
  'guide',
  'templates',
  'drafts',
  'change-feed',
  'sites',
  'installs',
  'devices',
  'media',
  'answers',
  'registry',
  'check-ins',
  'incidents',
  'questions',
  'presence',
  'flag-reasons',
  'reviews',
  // Workflows
  'commissioning',
  'device-removal',
  'scheduling',
  'guide-conversion',
  'publishing',
  'surveys',
  'imports',
  'exports',
  'reports',
  'maintenance',
  'overview',
  'audit-log',
];

const SHARED_LAYERS = ['features', 'infrastructure'];

/** The entries of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  api: SHARED_LAYERS,
  'back-office': SHARED_LAYERS,
  cli: [...SHARED_LAYERS, 'config.js', 'context.js'],
  features: ['infrastructure'],
  infrastructure: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedEntries]) => ({
  target: `src/${directory}`,
  from: 'src',
  except: [directory, ...allowedEntries],
  message: 'Imports point from an interface to features, and from features to infrastructure.',
}));

const featureZones = readdirSync(new URL('src/features', import.meta.url)).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature, ...FEATURE_ORDER.slice(0, Math.max(FEATURE_ORDER.indexOf(feature), 0))],
  message: 'A feature imports only those before it in FEATURE_ORDER of eslint.layers.js.',
}));

/** The zones of `import-x/no-restricted-paths`. */
export const IMPORT_ZONES = [...layerZones, ...featureZones];
