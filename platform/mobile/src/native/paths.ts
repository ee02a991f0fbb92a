const FILE_URI_PREFIX = 'file://';

/** The subdirectory of the document directory that holds all user data. */
export const PRIVATE_DIRECTORY_NAME = 'private';

export const convertPathToUri = (path: string): string =>
  FILE_URI_PREFIX + encodeURI(path);

/** react-native-fs accepts a file URI, but does not percent-decode it. */
export const convertUriToPath = (fileUri: string): string =>
  decodeURIComponent(fileUri.replace(FILE_URI_PREFIX, ''));
