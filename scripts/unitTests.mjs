// Node 20 does not expand globs for `--test`, so the files are found here.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const files = readdirSync('src', { recursive: true }).filter((path) => path.endsWith('.test.ts'));
const args = ['--import', 'tsx', '--test', ...files.map((path) => join('src', path))];
process.exitCode = spawnSync(process.execPath, args, { stdio: 'inherit' }).status ?? 1;
