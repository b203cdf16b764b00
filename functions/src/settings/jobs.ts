export const settingsJobs = {};
