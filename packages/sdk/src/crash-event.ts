interface Frame {
  filename?: string;
  function?: string;
  lineno?: number;
  colno?: number;
}

interface CrashEvent {
  event_id?: string;
  timestamp?: number;
  platform?: string;
  exception?: { values?: { type?: string; stacktrace?: { frames?: Frame[] } }[] };
}

const SCRIPT_NAME = /[\w.-]+\.(?:js|bundle|jsbundle)(?=$|[?#])/;

/**
 * Builds a crash report from a list of what is safe: the account id, the error's type and where in our code it arose.
 * Messages, breadcrumbs and addresses can all quote what a user wrote or opened.
 */
export const bareCrashEvent = ({ event_id, timestamp, platform, exception }: CrashEvent, userId: string) => ({
  type: undefined,
  event_id,
  timestamp,
  platform,
  user: { id: userId },
  exception: {
    values: exception?.values?.map(({ type, stacktrace }) => ({
      type,
      stacktrace: {
        frames: stacktrace?.frames?.map((frame) => ({
          filename: SCRIPT_NAME.exec(frame.filename ?? '')?.[0],
          function: frame.function,
          lineno: frame.lineno,
          colno: frame.colno,
        })),
      },
    })),
  },
});
