module.exports = require('./build/metro.cjs')(__dirname);
