const BANNER_DURATION_MS = 5_000;
const BANNER_STYLE = `
  position: fixed; top: 4px; left: 60px; right: 116px; max-width: 360px; max-height: 52px;
  overflow: hidden; padding: 8px 12px; border: 0; border-radius: 14px; cursor: pointer;
  background: #1f1b2e; color: #fff; font: 12px/16px Inter_600SemiBold; text-align: left;
`;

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
    element.style.cssText = BANNER_STYLE;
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
