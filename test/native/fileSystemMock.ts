// react-native-fs has no mock. This one fails where either phone does.

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';

/** The content of each file, by path. */
export const files = new Map<string, string>();

beforeEach(() => files.clear());

const convertToPath = (uri: string) => uri.replace('file://', '');

const listPaths = (path: string) =>
  [...files.keys()].filter(file => `${file}/`.startsWith(`${path}/`));

export const mkdir = jest.fn(async () => {});

export const exists = async (path: string) => listPaths(path).length > 0;

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  listPaths(path).forEach(file => files.delete(file));
}

export async function copyFile(sourceUri: string, path: string) {
  const content = files.get(convertToPath(sourceUri));
  if (content === undefined || files.has(path)) {
    throw new Error(`Cannot copy ${sourceUri} to ${path}`);
  }
  files.set(path, content);
}

export async function copyFileRes(resourceName: string, path: string) {
  files.set(path, `resource ${resourceName}`);
}
