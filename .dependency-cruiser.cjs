const api = (folders) => `^apps/api/src/(${folders})/`;
const app = (folders) => `^apps/mobile/src/(${folders})/`;
const library = (names) => `node_modules/(@types/)?(${names})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to: { path: to } });

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbid('services-below-ways-in', api('services|policies|db|lib'), api('cli|areas|routes|socket|jobs|middleware')),
    forbid('services-above-adapters', api('policies|db|lib'), api('services')),
    forbid('services-know-no-transport', api('services|policies'), library('express|socket\\.io')),
    forbid('policies-are-pure', api('policies'), [api('db|lib'), library('drizzle-orm')]),
    forbid('ways-in-do-not-query', api('routes|socket|jobs|middleware'), [api('db'), library('drizzle-orm')]),
    forbid('screens-below-navigation', app('screens|hooks|components|store|platform'), app('navigation')),
    forbid('hooks-below-screens', app('hooks|components|store|platform'), app('screens')),
    forbid('store-and-platform-below-hooks', app('store|platform'), app('hooks|components')),
    forbid('components-fetch-nothing', app('components'), library('@tanstack/react-query|axios')),
    forbid('packages-know-no-app', '^packages/[^/]+/src/', ['^apps/', library('react[^/]*|expo[^/]*')]),
    forbid('pure-packages', '^packages/(rules|crypto)/src/', '^packages/(types|sdk)/'),
    forbid('stand-ins-stay-in-tests', '^(apps|packages)/[^/]+/src/(?!stand-ins/)', '^packages/sdk/src/stand-ins/'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
