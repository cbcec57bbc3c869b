const path = require('node:path');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const BLOCKED_DIRECTORIES = ['server', 'dev/.data', 'test-results', 'captures'];

function createDirectoryPattern(directory) {
  const prefix = path.join(REPOSITORY_ROOT, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const BLOCKED_PATH_PATTERNS = BLOCKED_DIRECTORIES.map(createDirectoryPattern);

module.exports = { BLOCKED_PATH_PATTERNS };
