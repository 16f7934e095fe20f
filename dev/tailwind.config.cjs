module.exports = require('../tailwind.config.cjs');
