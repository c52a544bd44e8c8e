export function createCrashReportApi({ guest }) {
  return {
    /** @type {(report: import('./schema').components['schemas']['CrashReportCreate']) => Promise<void>} */
    sendCrashReport: report => guest.post('/crash-reports', report),
  };
}
