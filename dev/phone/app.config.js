const path = require('node:path');
const { getConfig } = require('expo/config');

// The other fields only affect the native build, which is made from the repository root.
const { name, slug, version, scheme, platforms } = getConfig(path.join(__dirname, '../..')).exp;

module.exports = { name, slug, version, scheme, platforms };
