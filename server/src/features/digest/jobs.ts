export const digestJobs = [];
