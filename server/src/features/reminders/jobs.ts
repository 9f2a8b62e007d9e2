export const reminderJobs = [];
