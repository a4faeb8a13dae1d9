import { shortened } from '../table/problems';
import { badFile } from './refusals';
import type { SheetRow } from './sheet';

/**
 * What French accents become when Excel's "CSV (Macintosh)" or "CSV (MS-DOS)" is read as Windows-1252, in places where
 * no language has these signs: CafŽ, L‚a, fˆte, H™tel, ƒcole. Žižek, Škoda, 5 ‰ and Vélib™ are left alone.
 */
const MISREAD =
  /[a-z][ŽŠ]|[a-z]‚$|[A-Za-z](?:[ŽŠ‚ˆ‡ƒ‰\x8D\x8F\x90]|™[a-z])[a-z]|(?:^|[ '])[ƒ\x90][A-Za-z]{2}|[a-z] ˆ /;

/** One such word condemns the whole file, since its other accents may have become signs that look innocent. */
export function requireSoundAccents({ line, cells }: SheetRow): void {
  const misread = cells.find((cell) => MISREAD.test(cell));
  if (misread === undefined) return;
  const shown = shortened(misread.replace(/[\x80-\x9F]/g, '\uFFFD'));
  throw badFile({
    en: `Line ${line} has wrong accents (“${shown}”), as in a file saved as “CSV (Macintosh)” or “CSV (MS-DOS)”. Save it as XLSX or “CSV UTF-8” and try again.`,
    fr: `La ligne ${line} a des accents incorrects (« ${shown} »), comme dans un fichier enregistré en « CSV (Macintosh) » ou « CSV (DOS) ». Enregistrez-le en XLSX ou en « CSV UTF-8 », puis réessayez.`,
  });
}
