const { get } = require('node:http');
const { buffer } = require('node:stream/consumers');

/** The phone's files, by path. */
const files = new Map();

const download = path => async (_method, url) => {
  const response = await new Promise((resolve, reject) =>
    get(url, resolve).on('error', reject),
  );
  files.set(path, await buffer(response));
  return { info: () => ({ status: response.statusCode }) };
};

async function unlink(folder) {
  for (const path of files.keys()) {
    if (path.startsWith(folder)) {
      files.delete(path);
    }
  }
}

module.exports = {
  __esModule: true,
  files,
  default: {
    config: ({ path }) => ({ fetch: download(path) }),
    fs: { dirs: { CacheDir: '/cache' }, unlink },
    MediaCollection: { copyToMediaStore: jest.fn(async () => 'content://1') },
  },
};
