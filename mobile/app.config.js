// A phone build is told its server when it is built. The web app uses the address that served it.
module.exports = ({ config }) => ({
  ...config,
  extra: { serverUrl: process.env.SERVER_URL?.trim().replace(/\/+$/, "") },
});
