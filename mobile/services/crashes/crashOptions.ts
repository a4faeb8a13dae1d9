interface CrashEvent {
  errors: { errorMessage: string; stacktrace: { file: string }[] }[];
  context?: string;
  device: { id?: string };
  setUser(): void;
}

const SCRIPT = /\.(jsbundle|bundle|[jt]sx?)\b/;

/** A crash report holds the error's class, its stack and the kind of device, and nothing that anyone wrote or opened. */
export const crashOptions = {
  autoTrackSessions: false,
  enabledBreadcrumbTypes: [],
  maxBreadcrumbs: 0,
  logger: null,
  // All of the request, whose address can hold a mailed link's token, and all metadata, where a thrown object is copied.
  redactedKeys: [/./],
  onError(event: CrashEvent): void {
    for (const error of event.errors) {
      // A message can quote the text that caused it.
      error.errorMessage = '';
      // A line of that text such as "at school, 8:20" is taken for a frame, and so is a page's address.
      error.stacktrace = error.stacktrace.filter(({ file }) => SCRIPT.test(file));
    }
    event.context = undefined;
    // The library gives each phone a lasting id.
    event.device.id = undefined;
    event.setUser();
  },
};
