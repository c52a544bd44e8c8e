export function createCrashReportApi({ guest }) {
  return {
    /** @param {import('./schema').components['schemas']['CrashReportCreate']} report */
    sendCrashReport: report => guest.post('/crash-reports', report),
  };
}
