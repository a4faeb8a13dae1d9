type Policy = Record<string, string[]>;

const strict: Policy = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // React Native for Web writes its style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:', 'https://notify.bugsnag.com'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const GOOGLE = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];

/** What Google's "Content Security Policy Guide" asks for its JavaScript map. */
const googleMaps: Policy = {
  scriptSrc: ['https://maps.googleapis.com', 'https://maps.gstatic.com', "'unsafe-eval'", 'blob:'],
  styleSrc: ['https://fonts.googleapis.com'],
  fontSrc: ['https://fonts.gstatic.com'],
  imgSrc: [...GOOGLE, 'https://*.googleusercontent.com'],
  connectSrc: GOOGLE,
  frameSrc: ['https://*.google.com'],
  workerSrc: ['blob:'],
};

/** The web app's content security policy. It opens to Google only in a town that has a map. */
export function contentPolicy(hasMap: boolean): Policy {
  const widened = Object.entries(hasMap ? googleMaps : {}).map(([name, sources]) => [
    name,
    [...(strict[name] ?? ["'self'"]), ...sources],
  ]);
  return { ...strict, ...Object.fromEntries(widened) };
}
