const path = require('node:path');

/** The module that `#push-gateway` stands for, in Metro and in Jest. */
module.exports = path.resolve(__dirname, '../..', process.env.DEFRAY_PUSH_GATEWAY || 'dev/push/local-gateway.ts');
