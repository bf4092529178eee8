import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../launcher/paths';
import { RELEASE_VARIABLES, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'src'];

/** Writes `ios/` and `android/` to `outputDirectory`. It needs neither platform's SDK. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], outputDirectory, {
    ...RELEASE_VARIABLES,
    DAYMARK_APPLICATION_ID: '',
  });
}
