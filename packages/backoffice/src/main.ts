import { getDatabaseUrl, runProgram } from '@avdar/database';

import { runCommand } from './runCommand';
import { Terminal } from './terminal/Terminal';

process.exitCode = await runProgram(() =>
  runCommand(
    process.argv.slice(2),
    new Terminal(process.stdout, process.stderr),
    getDatabaseUrl,
  ),
);
