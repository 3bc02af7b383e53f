// `npm run android` and `npm run ios`, in App/. React Native's CLI would start Metro without the dev configuration.
import { execFileSync, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const CLI_PATH = createRequire(import.meta.url).resolve('react-native/cli.js');
const CONFIG_PATH = path.join(import.meta.dirname, 'metro.config.js');
const PROCESS_OPTIONS = { stdio: 'inherit' } as const;

const [platform, ...runArguments] = process.argv.slice(2);

const metro = spawn(
  process.execPath,
  [CLI_PATH, 'start', '--config', CONFIG_PATH],
  PROCESS_OPTIONS,
);
try {
  execFileSync(
    process.execPath,
    [CLI_PATH, `run-${platform}`, '--no-packager', ...runArguments],
    PROCESS_OPTIONS,
  );
  if (platform === 'android') {
    // Makes the device's localhost reach `npm run dev`, which listens on loopback.
    const socket = `tcp:${process.env.PORT || 3000}`;
    execFileSync('adb', ['reverse', socket, socket], PROCESS_OPTIONS);
  }
} catch (error) {
  console.error((error as Error).message);
  metro.kill();
  process.exitCode = 1;
}
