module.exports = require('@gwiji/app/babel.config');
