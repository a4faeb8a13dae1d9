const channelsOf = (hex: string): number[] =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

function luminanceOf(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio between two #RRGGBB colours. */
export function contrastOf(one: string, other: string): number {
  const ratio = (luminanceOf(one) + 0.05) / (luminanceOf(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** `from` moved towards `to` by a share from 0 to 1. */
export function mix(from: string, to: string, share: number): string {
  const target = channelsOf(to);
  const channels = channelsOf(from).map((channel, index) =>
    Math.round(channel + ((target[index] ?? 0) - channel) * share),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

const READABLE = 4.5;

/** The colour, darkened (or lightened, on a dark ground) just enough to be read as text. */
export function readableOn(ground: string, colour: string): string {
  const extreme = contrastOf(ground, '#000000') > contrastOf(ground, '#FFFFFF') ? '#000000' : '#FFFFFF';
  for (let share = 0; share < 1; share += 0.02) {
    const candidate = mix(colour, extreme, share);
    if (contrastOf(candidate, ground) >= READABLE) return candidate;
  }
  return extreme;
}
