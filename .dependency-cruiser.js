const TESTS = '\\.test\\.tsx?$|/test/|^frontend/checks/';

/** Types are erased, so only imports of code count, unless a rule says otherwise. */
const forbid = (name, from, to, alsoTypes = false) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to: { path: to, ...(!alsoTypes && { dependencyTypesNot: ['type-only'] }) },
});

const backend = (folders) => `^backend/(${folders})/`;
const app = (folders) => `^frontend/(${folders})/`;
const ENTRANCES = 'routes|controllers|middleware|socket';

export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'declared-packages-only',
      severity: 'error',
      from: { path: '^(contracts|backend|frontend|admin-panel)/', pathNot: TESTS },
      to: { dependencyTypes: ['npm-no-pkg', 'npm-unknown'] },
    },
    forbid('contracts-stand-alone', '^contracts/', '^(backend|frontend|admin-panel)/', true),
    {
      name: 'contracts-do-no-io',
      severity: 'error',
      from: { path: '^contracts/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
    forbid('backend-apart-from-apps', '^backend/', '^(frontend|admin-panel|scripts|e2e|bench)/', true),
    forbid('app-apart-from-others', '^frontend/', '^(backend|admin-panel)/', true),
    forbid('console-apart-from-others', '^admin-panel/', '^(backend|frontend)/', true),
    forbid('product-apart-from-tests', '^(contracts|backend|frontend|admin-panel)/', TESTS, true),

    forbid('entrances-go-through-services', backend(ENTRANCES), backend('models')),
    forbid('services-below-entrances', backend('services'), backend(`${ENTRANCES}|demo|headless`)),
    forbid('models-below-services', backend('models|config|storage'), backend(`${ENTRANCES}|services`)),
    forbid('voice-knows-no-dating', backend('voice'), backend(`${ENTRANCES}|services|models`), true),

    forbid('components-below-screens', app('components|hooks'), app('screens')),
    forbid('services-below-components', app('services|store|theme'), app('screens|components|hooks')),
    forbid(
      'screens-go-through-hooks',
      app('screens'),
      '^frontend/services/(http|socket)\\.ts$|node_modules/(axios|socket\\.io-client)/',
    ),
  ],
  options: {
    doNotFollow: 'node_modules',
    exclude: '^(frontend|admin-panel)/(dist|android/|ios/|\\.expo)',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.mjs', '.cjs', '.json', '.d.ts'],
    },
  },
};
