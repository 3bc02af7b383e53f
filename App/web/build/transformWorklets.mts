import { setTimeout } from 'node:timers/promises';

import { transformSync } from '@babel/core';
import type { Plugin } from 'vite';

const IO_INTERVAL_MS = 10;

/**
 * Reanimated tracks a worklet's inputs through the closure that its Babel plugin records.
 * Babel is slow, so it runs only on modules that call one of the hooks that read that closure.
 */
export function transformWorklets(include: RegExp): Plugin {
  let queue = Promise.resolve();
  return {
    name: 'transform-worklets',
    transform: {
      filter: {
        id: {
          include,
          exclude: /node_modules\/(react-native-reanimated|\.vite[^/]*)\//,
        },
        code: /\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)\(/,
      },
      async handler(code, id) {
        // Babel blocks the event loop, which the dev server shares; its I/O runs between two modules.
        queue = queue.then(() => setTimeout(IO_INTERVAL_MS));
        await queue;
        const result = transformSync(code, {
          filename: id,
          cwd: import.meta.dirname,
          babelrc: false,
          configFile: false,
          retainLines: true,
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
