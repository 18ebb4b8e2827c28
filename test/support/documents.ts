import { readFile } from 'node:fs/promises';
import path from 'node:path';

const FONT_PACKAGES = { DMSans: 'dm-sans', Newsreader: 'newsreader' };

export async function readFont(fontFamily: string) {
  const [name, weight] = fontFamily.split('_');
  const fontPath = weight
    ? require.resolve(`@expo-google-fonts/${FONT_PACKAGES[name]}/${weight}/${fontFamily}.ttf`)
    : path.join(__dirname, `../../assets/fonts/${fontFamily}.ttf`);
  return new Uint8Array(await readFile(fontPath));
}
