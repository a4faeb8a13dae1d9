import { drawPicture } from '@belfry/dev/demo/pictures';
import { button } from './controls';

/** Presses a button that opens the file picker, and gives it `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(file);
}

export async function choosePicture(page) {
  const picture = await drawPicture(1);
  const buffer = Buffer.from(await picture.arrayBuffer());
  await chooseFile(page, 'Choose a picture', { name: picture.name, mimeType: picture.type, buffer });
}

/** Presses a button, and gives the download that it starts. */
export async function download(page, buttonName) {
  const [started] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return started;
}
