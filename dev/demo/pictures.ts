import sharp from 'sharp';

/** Hills, houses and a belfry, in colours that depend on the seed. */
export async function drawPicture(seed: number): Promise<File> {
  const hue = (seed * 47 + 195) % 360;
  const houses = [0, 1, 2, 3, 4, 5].map((index) => {
    const x = 130 + index * 160;
    const top = index === seed % 6 ? 220 : 400 + ((index * 37 + seed * 23) % 70);
    return `<rect x="${x}" y="${top}" width="130" height="400" fill="hsl(38,50%,${90 - (index % 3) * 6}%)"/>
      <path d="M${x - 12} ${top}l77 -74l77 74z" fill="hsl(12,52%,${44 + (index % 2) * 8}%)"/>
      <rect x="${x + 47}" y="${top + 32}" width="36" height="54" rx="18" fill="hsl(${hue},32%,32%)"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675">
    <rect width="1200" height="675" fill="hsl(${hue},62%,84%)"/>
    <circle cx="${180 + ((seed * 211) % 840)}" cy="130" r="62" fill="hsl(46,96%,74%)"/>
    <path d="M0 420Q300 250 620 390T1200 330V675H0z" fill="hsl(140,28%,60%)"/>
    ${houses.join('')}
    <path d="M0 610Q420 540 760 600T1200 580V675H0z" fill="hsl(140,34%,40%)"/></svg>`;
  return new File([await sharp(Buffer.from(svg)).jpeg().toBuffer()], `picture-${seed}.jpg`, {
    type: 'image/jpeg',
  });
}
