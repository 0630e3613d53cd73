const {transformSync} = require('esbuild');

/** Jest transformer for the plain Node projects, which need none of React Native's Babel preset. */
module.exports = {
  process(source, sourcefile) {
    const {code, map} = transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: true,
    });
    return {code, map};
  },
};
