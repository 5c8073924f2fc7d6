const spanish = require('./assets/locales/es.json');

// A release build of the phone app belongs to the server that PUBLIC_URL named when it was built.
const server = process.env.PUBLIC_URL ? new URL(process.env.PUBLIC_URL) : undefined;

module.exports = ({ config }) => ({
  ...config,
  extra: { serverUrl: server?.origin },
  ios: {
    ...config.ios,
    associatedDomains: server && [`applinks:${server.hostname}`],
    infoPlist: {
      ...config.ios.infoPlist,
      // A phone in a third language explains each permission in Spanish.
      ...spanish.ios,
      // Only a development build speaks plain HTTP, to the computer that serves it.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !server },
    },
  },
  android: {
    ...config.android,
    intentFilters: server && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: server.hostname, pathPrefix: '/app/' }],
      },
    ],
  },
});
