import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

export const ANDROID_RES = 'android/app/src/main/res';

export function writeFile(path: string, content: string | Uint8Array): void {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
  console.log(path);
}
