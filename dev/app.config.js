const { version } = require('../package.json');

module.exports = {
  name: 'Eixim',
  slug: 'eixim-dev',
  scheme: 'eixim',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL ?? 'http://localhost:3000',
    supportEmail: 'support@example.com',
  },
};
