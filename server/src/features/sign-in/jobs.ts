export const signInJobs = [];
