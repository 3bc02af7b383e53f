import path from 'node:path';

import { mergeConfig } from '@react-native/metro-config';

const { default: config } = await import(process.env.BASE_METRO_CONFIG_PATH);

export default mergeConfig(config, {
  transformerPath: path.join(import.meta.dirname, 'cachingTransformer.cjs'),
});
