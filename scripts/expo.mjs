// Runs the Expo CLI with its network calls and telemetry off. APP_FOLDER picks another app.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [cli, ...process.argv.slice(2)], {
  cwd: process.env.APP_FOLDER ?? new URL('../apps/mobile', import.meta.url),
  env: { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
process.exit(status ?? 1);
