// The part of react-native-fs that storage uses, over real files.
import {existsSync, promises as fs} from 'node:fs';

export function createNodeFileSystem(documentDirectoryPath) {
  async function describeItem(directoryPath, name) {
    const path = `${directoryPath}/${name}`;
    const stats = await fs.stat(path);
    return {name, path, size: stats.size, isFile: () => stats.isFile()};
  }

  return {
    DocumentDirectoryPath: documentDirectoryPath,
    exists: async path => existsSync(path),
    mkdir: path => fs.mkdir(path, {recursive: true}),
    moveFile: fs.rename,
    readDir: async path =>
      Promise.all(
        (await fs.readdir(path)).map(name => describeItem(path, name)),
      ),
    readFile: fs.readFile,
    unlink: path => fs.rm(path, {recursive: true}),
    writeFile: fs.writeFile,
  };
}
