import { afterAll, describe, test } from 'vitest';

import { SHOULD_SKIP_FFMPEG_TESTS } from '@avdar/dev/testing/media';
import { POSTGRES_SKIP_REASON } from '@avdar/dev/testing/postgresInstance';

import { SCENARIO_GROUPS } from './scenarios';
import { type Deployment, startDeployment } from './support/deployment';
import { runScenario } from './support/runScenario';

// `npm run benchmark -- faults` runs the same scenarios at full length, and times the recovery.
const SHORT_RUN = {
  warmUpMs: 200,
  minFaultMs: 300,
  thinkTimeMs: 300,
  shouldSkipPaymentDelays: true,
};

describe.concurrent.each(Object.entries(SCENARIO_GROUPS))(
  'two replicas under load recover from a %s fault and lose no write',
  (_groupName, scenarios) => {
    let deployment: Deployment | undefined;
    afterAll(() => deployment?.close());

    for (const scenario of scenarios) {
      test(
        scenario.name,
        { concurrent: false, timeout: 180_000 },
        async ({ expect, skip }) => {
          skip(Boolean(POSTGRES_SKIP_REASON), POSTGRES_SKIP_REASON);
          skip(
            Boolean(scenario.needsFfmpeg && SHOULD_SKIP_FFMPEG_TESTS),
            'FFmpeg is not installed',
          );
          deployment ??= await startDeployment();

          const report = await runScenario(deployment, scenario, SHORT_RUN);

          expect(report.invariantViolations).toEqual([]);
        },
      );
    }
  },
);
