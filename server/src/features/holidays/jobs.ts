export const holidayJobs = [];
