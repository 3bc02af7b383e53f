import { DATABASE_SCENARIOS } from './database';
import { DEPENDENCY_SCENARIOS } from './dependencies';
import { REPLICA_SCENARIOS } from './replicas';

/** Scenarios mostly wait for timeouts, so the groups run concurrently, each on a deployment of its own. */
export const SCENARIO_GROUPS = {
  replica: REPLICA_SCENARIOS,
  database: DATABASE_SCENARIOS,
  dependency: DEPENDENCY_SCENARIOS,
};
