const { createMetroConfig } = require('../launcher/metroConfig');

module.exports = createMetroConfig(__dirname);
