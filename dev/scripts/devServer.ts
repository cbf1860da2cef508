import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const BINARY_NAME = process.platform === 'win32' ? 'bin/dev-server.exe' : 'bin/dev-server';
const BINARY_PATH = path.resolve('server', BINARY_NAME);

/** `go run` can leave the server running after a signal, so the binary is built first. */
export function buildDevServer(): void {
  execFileSync('go', ['-C', 'server', 'build', '-o', BINARY_NAME, './dev/server'], {
    stdio: 'inherit',
  });
}

/** Starts the Go server with `environment` added to this process's, and waits until it listens. */
export async function startDevServer(
  environment: Record<string, string>,
  onOutput?: (line: string) => void,
) {
  const child = spawn(BINARY_PATH, {
    env: {...process.env, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const listenUrl = /listening on (\S+)/.exec(line)?.[1];
      return listenUrl ? resolve(listenUrl) : onOutput?.(line);
    });
    exit.then(
      ([exitCode]) => reject(new Error(`The server exited with code ${exitCode}.`)),
      reject,
    );
  });

  return {
    url,
    processId: child.pid ?? 0,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}

export function dropDatabase(databaseUrl: string): void {
  execFileSync(BINARY_PATH, ['-drop-database'], {
    env: {...process.env, DATABASE_URL: databaseUrl},
    stdio: 'inherit',
  });
}
