// Binds the controls of index.html to `window.preview` in the app's frame.
const REFRESH_INTERVAL_MS = 500;

const frame = document.querySelector('iframe');
const reminderList = document.getElementById('reminders');
const fields = document.querySelectorAll('[data-setter]');
let renderedRemindersJson = '';

function getPreview() {
  return frame.contentWindow.preview;
}

function getValueProperty(field) {
  return field.type === 'checkbox' ? 'checked' : 'value';
}

function createReminderButton({id, title, body, timestamp, status}) {
  const time = new Date(timestamp).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  const button = document.createElement('button');
  button.textContent = `${status} ${time}\n${title}\n${body}`;
  button.onclick = () => getPreview()?.pressReminder(id);
  return button;
}

function renderReminders(preview) {
  const reminders = [
    ...preview
      .listDeliveredReminders()
      .map(reminder => ({...reminder, status: 'Delivered'})),
    ...preview
      .listReminders()
      .map(reminder => ({...reminder, status: 'Scheduled'})),
  ];
  const remindersJson = JSON.stringify(reminders);
  if (remindersJson !== renderedRemindersJson) {
    renderedRemindersJson = remindersJson;
    reminderList.replaceChildren(...reminders.map(createReminderButton));
  }
}

function refreshControls() {
  const preview = getPreview();
  if (!preview) {
    return;
  }
  const state = preview.getState();
  for (const field of fields) {
    if (field !== document.activeElement) {
      field[getValueProperty(field)] = state[field.name];
    }
  }
  renderReminders(preview);
}

for (const button of document.querySelectorAll('[data-action]')) {
  button.onclick = () => getPreview()?.[button.dataset.action]();
}
for (const field of fields) {
  field.onchange = () =>
    getPreview()?.[field.dataset.setter](field[getValueProperty(field)]);
}
setInterval(refreshControls, REFRESH_INTERVAL_MS);
