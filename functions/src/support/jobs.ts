export const supportJobs = {};
