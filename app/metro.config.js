const { createMetroConfig } = require('./plugins/metro');

module.exports = createMetroConfig(__dirname);
