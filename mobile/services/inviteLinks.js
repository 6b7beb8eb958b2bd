import { setPendingInviteCode } from '../stores/buildingStore';
import { parseInviteLink } from '../utils/inviteCode';

/**
 * Stores the code of each invitation link that opens the app. Returns the function that stops it.
 *
 * @param {Pick<import('react-native').Linking, 'getInitialURL' | 'addEventListener'>} linking
 */
export function watchInviteLinks(linking) {
  function handleUrl(url) {
    const inviteCode = url && parseInviteLink(url);
    if (inviteCode) setPendingInviteCode(inviteCode);
  }
  linking.getInitialURL().then(handleUrl);
  const subscription = linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
