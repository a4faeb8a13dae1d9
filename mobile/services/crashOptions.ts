interface CrashEvent {
  errors: { errorMessage: string }[];
  context?: string;
  request: object;
  clearMetadata(section: string): void;
}

/** A crash report holds the error's class, its stack and the kind of device, and nothing that anyone wrote or opened. */
export const crashOptions = {
  autoTrackSessions: false,
  enabledBreadcrumbTypes: [],
  maxBreadcrumbs: 0,
  logger: null,
  onError(event: CrashEvent): void {
    // A message can quote the text that caused it, and an address can hold a mailed link's token.
    for (const error of event.errors) error.errorMessage = '';
    event.context = undefined;
    event.request = {};
    for (const section of [
      'script',
      'unhandledRejection handler',
      'window onerror',
      'error cause',
      'notify()',
    ]) {
      event.clearMetadata(section);
    }
  },
};
