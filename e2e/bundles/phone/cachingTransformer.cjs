/* eslint-disable @typescript-eslint/no-require-imports -- Metro's workers load CommonJS. */
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const transformer = require(
  require('../../../App/metro.config.js').transformerPath,
);

// Metro caches per platform, but only an asset or an inlined Platform member depends on it.
const PLATFORM_MEMBER_PATTERN = /Platform\W*\.(OS|select)\b/;

exports.getCacheKey = transformer.getCacheKey;

/** Metro's transformer, whose results the iOS and Android builds of one test run share. */
exports.transform = async (config, projectRoot, fileName, source, options) => {
  const dependsOnPlatform =
    options.type === 'asset' || PLATFORM_MEMBER_PATTERN.test(source.toString());
  const platform = dependsOnPlatform ? options.platform : null;
  const cachePath = path.join(
    process.env.TRANSFORM_CACHE_DIRECTORY,
    createHash('sha1')
      .update(JSON.stringify([fileName, { ...options, platform }]))
      .update(source)
      .digest('hex'),
  );
  if (fs.existsSync(cachePath))
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));

  const result = await transformer.transform(
    config,
    projectRoot,
    fileName,
    source,
    options,
  );
  fs.writeFileSync(cachePath, JSON.stringify(result));
  return result;
};
