const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage',
  '@react-native-clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents',
  'react-native-(blob-util|date-picker|image-picker|incall-manager|keychain|localize|pdf|permissions|webrtc)',
];

const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport('no-dev-or-test-code', {}, { path: '^(dev|test)/' }),
    forbidImport('domain-is-independent', { path: '^domain/' }, { path: '^(src|server)/' }),
    forbidImport('app-not-server', { path: '^src/' }, { path: '^server/' }),
    forbidImport('server-not-app', { path: '^server/' }, { path: '^(src|locales|assets)/' }),
    forbidImport(
      'platform-not-features',
      { path: '^server/(platform|media)/' },
      { path: '^server/features/' }
    ),
    forbidImport('screens-not-navigation', { path: '^src/screens/' }, { path: '^src/navigation/' }),
    forbidImport(
      'components-not-screens',
      { path: '^src/(components|hooks)/' },
      { path: '^src/(screens|navigation)/' }
    ),
    forbidImport(
      'store-not-ui',
      { path: '^src/store/' },
      { path: '^src/(screens|navigation|components|hooks)/' }
    ),
    forbidImport(
      'network-not-store',
      { path: '^src/(network|utils|constants)/' },
      { path: '^src/(screens|navigation|components|hooks|store)/' }
    ),
    forbidImport(
      'phone-adapters-only-from-entry',
      { pathNot: '^(index\\.js|src/device/phone/)' },
      { path: '^src/device/phone/' }
    ),
    forbidImport(
      'device-libraries-only-in-adapters',
      { pathNot: '^src/device/phone/' },
      { path: DEVICE_LIBRARIES }
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
