// A browser cannot schedule a notification, so its reminders are in-app and by e-mail.
export const localReminders = null;
