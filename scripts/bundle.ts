import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join, relative, sep} from 'node:path';

const PLATFORMS = ['android', 'ios'];
const TOOLING_DIRECTORIES = ['dev', 'test'];

const HERMES_COMPILER = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, args: string[]) {
  execFileSync(command, args, {stdio: 'inherit'});
}

/** Lists the bundled files, relative to the project root. */
function listSources(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => relative(process.cwd(), source));
}

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1e6).toFixed(2)} MB`;
}

/** Uses the options of the native release builds, which leave minifying to Hermes. */
function buildBundle(platform: string) {
  const outputDirectory = join('build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
    ...process.argv.slice(2),
  ]);

  const sources = listSources(sourceMapPath);
  const toolingSources = sources.filter(source =>
    TOOLING_DIRECTORIES.includes(source.split(sep)[0]),
  );
  if (toolingSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development files: ${toolingSources.join(', ')}`,
    );
  }

  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bytecodePath)} of bytecode in ${bytecodePath}`,
  );
}

PLATFORMS.forEach(buildBundle);
