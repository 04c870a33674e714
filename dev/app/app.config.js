const appConfig = require('@gwiji/app/app.config');

module.exports = { ...appConfig, platforms: [...appConfig.platforms, 'web'], extra: {} };
