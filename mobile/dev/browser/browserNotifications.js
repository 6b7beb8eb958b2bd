const BANNER_DURATION_MS = 5_000;

/** Stands in for services/localNotifications.js: it records to `device` and draws a banner. */
export function createBrowserNotifications(device) {
  const tapListeners = new Set();
  let banner = null;
  device.permissionStatus = 'undetermined';
  device.tapNotification = ({ data }) => tapListeners.forEach((listener) => listener(data));

  function showBanner(content) {
    banner?.remove();
    const element = document.createElement('button');
    element.textContent = content.title;
    element.ariaLabel = 'System notification';
    element.className = 'system-notification';
    element.onclick = () => {
      element.remove();
      device.tapNotification(content);
    };
    banner = document.body.appendChild(element);
    setTimeout(() => element.remove(), BANNER_DURATION_MS);
  }

  return {
    getPermissionStatus: async () => device.permissionStatus,
    async requestPermission() {
      device.permissionStatus = device.permissionAnswer;
    },
    async openSettings() {
      device.permissionStatus = 'granted';
    },
    async showNotification(content) {
      if (device.permissionStatus !== 'granted') return;
      device.notifications.push(content);
      showBanner(content);
    },
    async replaceReminders(reminders) {
      device.reminders = reminders;
    },
    async clearNotifications() {
      device.notifications = [];
      device.reminders = [];
      banner?.remove();
    },
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
