export const reminders = {
  channelName: 'Plan reminders',
  starts: 'Starts {{time}}',
  notice: "We'll remind you {{date}}",
  timeLabel: 'Reminder: {{time}}',
  allow: 'Allow',
  openSettings: 'Settings',
  restrictions: {
    unrequested: 'Allow notifications to get your reminders.',
    denied: "Notifications are off, so reminders can't reach you.",
    inexact: 'Reminders can be up to an hour late unless you allow alarms.',
  },
};
