import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { build, type Plugin } from 'esbuild';

import { createTokenStylesheet } from './tokenStylesheet';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'web/pages');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/web/assets');
const ENTRY_FILE_NAMES = ['main.ts', 'styles.css'];

const buildPlugin: Plugin = {
  name: 'daymark',
  setup(builder) {
    builder.onResolve({ filter: /^generated:tokens\.css$/ }, () => ({
      path: 'tokens.css',
      namespace: 'generated',
    }));
    builder.onLoad({ filter: /./, namespace: 'generated' }, () => ({
      contents: createTokenStylesheet(),
      loader: 'css',
    }));
    // maplibre-gl loads its worker by URL, so an import of the file gives its address.
    builder.onLoad({ filter: /maplibre-gl-worker\.mjs$/ }, async (file) => ({
      contents: await readFile(file.path),
      loader: 'file',
    }));
    builder.onLoad({ filter: /[\\/]mark\.svg$/ }, async (file) => ({
      contents: await readFile(file.path),
      loader: 'copy',
    }));
  },
};

async function listPageEntries(): Promise<{ in: string; out: string }[]> {
  const pageNames = await readdir(PAGES_DIRECTORY);
  return pageNames
    .flatMap((pageName) =>
      ENTRY_FILE_NAMES.map((fileName) => ({
        in: path.join(PAGES_DIRECTORY, pageName, fileName),
        out: `${pageName}/${path.parse(fileName).name}`,
      })),
    )
    .filter((entry) => existsSync(entry.in));
}

/**
 * Builds `web/pages/NAME/main.ts` and `styles.css` into `build/web/assets/NAME/`. Shared code, fonts
 * and images go to `hashed/`, which the server lets browsers cache for good.
 */
export async function buildWebPages(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [...(await listPageEntries()), { in: 'assets/mark.svg', out: 'mark' }],
    outdir: OUTPUT_DIRECTORY,
    publicPath: '/assets',
    chunkNames: 'hashed/[name]-[hash]',
    assetNames: 'hashed/[name]-[hash]',
    loader: { '.svg': 'file', '.ttf': 'file' },
    plugins: [buildPlugin],
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: ['es2022', 'chrome105', 'firefox115', 'safari16'],
    write: false,
  });
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const file of outputFiles) {
    await mkdir(path.dirname(file.path), { recursive: true });
    await writeFile(file.path, file.contents);
    await writeFile(`${file.path}.gz`, gzipSync(file.contents));
  }
}
