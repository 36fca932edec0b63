const FILE_SCHEME = 'file://';

export const isFileUri = uri => uri.startsWith(FILE_SCHEME);

export const getFileUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const getFilePath = fileUri =>
  decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
