import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

function readGeneratedFiles(): Map<string, string> {
  const filePaths = ['src', 'server'].flatMap(directory =>
    readdirSync(directory, {recursive: true, encoding: 'utf8'})
      .filter(fileName => /\.gen\.(ts|go)$/.test(fileName))
      .map(fileName => path.join(directory, fileName)),
  );
  return new Map(filePaths.map(filePath => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousContents = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate'], {stdio: 'inherit'});
execFileSync('go', ['-C', 'server', 'generate', './...'], {stdio: 'inherit'});

for (const [filePath, content] of readGeneratedFiles()) {
  if (previousContents.get(filePath) !== content) {
    console.error(`${filePath} was out of date and has been regenerated. Commit the new version.`);
    process.exitCode = 1;
  }
}
