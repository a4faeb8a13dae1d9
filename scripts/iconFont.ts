import { readFile, writeFile } from 'node:fs/promises';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json' with { type: 'json' };
import subsetFont from 'subset-font';
import { fromRoot } from './expo';
import { filesIn } from './files';

const SOURCE = /^(?!node_modules|dist).*\.tsx?$/;

/** Cuts the exported icon font, 390 KB whole, to the glyphs whose names the source spells out in full. */
export async function trimIconFont(webFolder: string): Promise<void> {
  const paths = [
    ...(await filesIn(fromRoot('core/src'), SOURCE)),
    ...(await filesIn(fromRoot('mobile'), SOURCE)),
  ];
  const source = (await Promise.all(paths.map((path) => readFile(path, 'utf8')))).join();
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const used = Object.entries(glyphs).flatMap(([name, codePoint]) => (quoted.has(name) ? codePoint : []));
  for (const font of await filesIn(webFolder, /Ionicons\.\w+\.ttf$/)) {
    await writeFile(font, await subsetFont(await readFile(font), String.fromCodePoint(...used)));
  }
}
