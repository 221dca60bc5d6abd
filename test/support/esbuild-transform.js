const { transformSync } = require('esbuild');

/** Pure code needs only its types stripped, which esbuild does far faster than Babel. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { sourcefile, loader: 'ts', format: 'cjs', target: 'node20', sourcemap: 'inline' }),
};
