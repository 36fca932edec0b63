import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {resolveProjectPath} from './preview/paths.mjs';

const READY_LINE = /^Server listening on (\S+)$/;

/**
 * Starts the Go development server (server/dev) and resolves with `{url, stop}` once it listens.
 *
 * @param flags Its command-line flags, such as `['-test', '-port=0']`.
 * @param onOutput Called with each line of its standard output.
 */
export function startServer(flags, onOutput) {
  // `go run` does not forward signals, so the server exits when its standard input closes.
  const child = spawn('go', ['run', './dev', '-exit-on-stdin-eof', ...flags], {
    cwd: resolveProjectPath('server'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');

  async function stop() {
    child.stdin.end();
    await closed;
  }

  return new Promise((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', line => {
      onOutput?.(line);
      const url = READY_LINE.exec(line)?.[1];
      if (url) {
        resolve({url, stop});
      }
    });
    closed.then(
      ([exitCode]) => reject(new Error(`go run exited with code ${exitCode}`)),
      reject,
    );
  });
}
