export const billingJobs = {};
