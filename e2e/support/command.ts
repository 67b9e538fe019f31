import { execFile } from 'node:child_process';
import { CLI, ISOLATED, scratchFolder, type Environment } from '../../dev/servers';

/** Runs the built `defray` command to its end. */
export const defray = (words: string[], settings: Environment) =>
  new Promise<{ status: unknown; stdout: string; stderr: string }>((resolve) => {
    const env = { ...process.env, ...ISOLATED, DEFRAY_DATA_DIR: scratchFolder(), ...settings };
    execFile(process.execPath, [CLI, ...words], { env, timeout: 120_000 }, (error, stdout, stderr) =>
      resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });
