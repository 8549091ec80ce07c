// The paths and rejections of react-native-fs 2.20.0 on each platform. An error
// is `[code, message]`. React Native turns a null code into EUNSPECIFIED.
const NO_SUCH_FILE = ['ENOENT', 'ENOENT: no such file or directory'];
const IS_DIRECTORY = ['EISDIR', 'EISDIR: illegal operation on a directory'];
const COCOA_NO_SUCH_FILE = ['ENSCOCOAERRORDOMAIN260', 'No such file'];
const COCOA_OUT_OF_SPACE = ['ENSCOCOAERRORDOMAIN640', 'Not enough space'];
const COCOA_NO_PERMISSION = ['ENSCOCOAERRORDOMAIN257', 'No permission'];
const JAVA_NO_SUCH_FILE = ['EUNSPECIFIED', 'File does not exist'];
const JAVA_OUT_OF_SPACE = ['EUNSPECIFIED', 'write failed: ENOSPC'];

const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/Sijil';
const ANDROID_CONTAINER = '/data/user/0/com.sijil.household';

export const PLATFORMS = {
  ios: {
    documentDirectoryPath: `${IOS_CONTAINER}/Documents`,
    cachesDirectoryPath: `${IOS_CONTAINER}/Library/Caches`,
    // NSTemporaryDirectory() ends with a slash.
    temporaryDirectoryPath: `${IOS_CONTAINER}/tmp/`,
    errors: {
      openFailed: NO_SUCH_FILE,
      isDirectory: IS_DIRECTORY,
      writeFailed: NO_SUCH_FILE,
      mkdirFailed: COCOA_OUT_OF_SPACE,
      listMissing: COCOA_NO_SUCH_FILE,
      listFailed: COCOA_NO_PERMISSION,
      statMissing: COCOA_NO_SUCH_FILE,
      unlinkMissing: NO_SUCH_FILE,
      transferMissing: COCOA_NO_SUCH_FILE,
      copyUnreadable: COCOA_NO_PERMISSION,
      copyFailed: COCOA_OUT_OF_SPACE,
      destinationExists: ['ENSCOCOAERRORDOMAIN516', 'The item already exists'],
    },
  },
  android: {
    documentDirectoryPath: `${ANDROID_CONTAINER}/files`,
    cachesDirectoryPath: `${ANDROID_CONTAINER}/cache`,
    temporaryDirectoryPath: `${ANDROID_CONTAINER}/cache`,
    errors: {
      openFailed: NO_SUCH_FILE,
      isDirectory: IS_DIRECTORY,
      writeFailed: JAVA_OUT_OF_SPACE,
      mkdirFailed: ['EUNSPECIFIED', 'Directory could not be created'],
      listMissing: ['EUNSPECIFIED', 'Folder does not exist'],
      listFailed: ['EUNSPECIFIED', 'Attempt to get length of null array'],
      statMissing: JAVA_NO_SUCH_FILE,
      unlinkMissing: JAVA_NO_SUCH_FILE,
      transferMissing: NO_SUCH_FILE,
      copyUnreadable: NO_SUCH_FILE,
      copyFailed: JAVA_OUT_OF_SPACE,
    },
  },
};
