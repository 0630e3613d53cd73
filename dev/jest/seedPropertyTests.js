const fastCheck = require('fast-check');

fastCheck.configureGlobal({seed: Number(process.env.PROPERTY_TEST_SEED ?? 20270110)});
