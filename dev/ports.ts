export const LOOPBACK_HOST = '127.0.0.1';

/** `INSTEP_PORT_OFFSET` shifts every port, so that several checkouts can run side by side. */
export function getPorts(offset: number) {
  return {
    preview: 5173 + offset,
    metro: 8081 + offset,
    auth: 9099 + offset,
    firestore: 8080 + offset,
    functions: 5001 + offset,
    smtp: 2525 + offset,
    /** HTTP access to the delivered email and SMS messages. */
    inbox: 2526 + offset,
  };
}

export type Ports = ReturnType<typeof getPorts>;
