const { createMetroConfig } = require('../../app/plugins/metro');

module.exports = createMetroConfig(__dirname);
