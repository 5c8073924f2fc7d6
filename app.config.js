// A release build of the phone app talks to the server that PUBLIC_URL named when it was built.
module.exports = ({ config }) => ({
  ...config,
  extra: { serverUrl: process.env.PUBLIC_URL && new URL(process.env.PUBLIC_URL).origin },
});
