/** An asset module is its file's path, so that the asset and file doubles can serve the real bytes. */
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
