// Jest and the preview run from the repository root with the phone's pipeline.
module.exports = require('./platform/mobile/babel.config');
