/** Each layer may import only those after it. */
function downwards(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: `${root}${layer}-imports-downwards`.replace('src/', '').replaceAll('/', '-'),
    severity: 'error',
    from: { path: `^${root}${layer}/` },
    to: { path: `^${root}(${layers.slice(0, index + 1).join('|')})/` },
  }));
}

export default {
  forbidden: [
    ...downwards('', ['bench', 'cli', 'sandbox', 'backend', 'mobile', 'domain']),
    ...downwards('backend/src/', [
      'api',
      'workers',
      'services',
      'kernel',
      'repositories',
      'database',
      'providers',
      'core',
    ]),
    ...downwards('backend/src/services/', [
      'finance',
      'bill-payments',
      'withdrawals',
      'payments',
      'balances',
      'riders',
      'stores',
      'bank-accounts',
    ]),
    ...downwards('mobile/src/', [
      'navigation',
      'screens',
      'features',
      'components',
      'api',
      'store',
      'services',
      'theme',
    ]),
    {
      name: 'backend-never-imports-the-app',
      severity: 'error',
      from: { path: '^backend/' },
      to: { path: '^mobile/' },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
