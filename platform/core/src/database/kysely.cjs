// Selects Kysely's CommonJS build: Metro rejects the dynamic import() in its ESM build.
module.exports = require('kysely');
