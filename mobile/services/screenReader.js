import { AccessibilityInfo } from 'react-native';

/** Queues `message`, because on iOS it would otherwise cut off the previous one. */
export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function moveFocus(view) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
