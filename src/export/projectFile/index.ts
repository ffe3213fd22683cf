export { FILE_TOO_LARGE_MESSAGE, parseProjectFile } from './parseProjectFile';
export { serializeProjectFile } from './serializeProjectFile';
