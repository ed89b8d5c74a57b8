// Builds the browser preview for production and serves it: tsx dev/servePreview.ts <port>.
// Metro serializes the bundle again for each request, and follows edits during a test run.
import { execFileSync } from 'node:child_process';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const CONTENT_TYPES: Readonly<Record<string, string>> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

const port = Number(process.argv[2]);
if (!Number.isInteger(port))
  throw new RangeError(`port must be an integer, got ${process.argv[2]}`);
const outputDirectory = path.join(__dirname, 'dist', String(port));

/** Any path that is not a file is a route, which the app resolves. */
function resolveFilePath(url: string): string {
  const filePath = path.join(outputDirectory, new URL(url, 'http://localhost').pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(outputDirectory, 'index.html');
}

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', outputDirectory],
  { cwd: __dirname, stdio: 'inherit' },
);

createServer((request, response) => {
  const filePath = resolveFilePath(request.url ?? '/');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.setHeader('Content-Type', contentType);
  createReadStream(filePath).pipe(response);
}).listen(port, 'localhost');
