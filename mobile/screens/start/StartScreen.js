import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import StreetIllustration from '../../components/illustrations/StreetIllustration';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import ScrollScreen from '../../components/ScrollScreen';
import Summary from '../../components/Summary';
import Title from '../../components/Title';
import { useAccountQuery } from '../../hooks/account';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useBuildingStore } from '../../stores/buildingStore';
import { openDialog } from '../../stores/overlayStore';
import AccountHeader from '../shell/AccountHeader';
import JoinLinkDialog from './JoinLinkDialog';

const ACTIONS = [
  {
    routeName: 'JoinBuilding',
    icon: 'key-outline',
    title: 'Join with code',
    detail: 'Enter the code from a neighbour',
  },
  {
    routeName: 'RegisterBuilding',
    icon: 'business-outline',
    title: 'Register building',
    detail: 'Be the first, and invite the others',
  },
];

export default function StartScreen({ navigation }) {
  const isCompact = useIsCompactWindow();
  const accountQuery = useAccountQuery();
  const formerBuildingName = useBuildingStore((state) => state.formerBuildingName);
  const pendingInviteCode = useBuildingStore((state) => state.pendingInviteCode);

  useEffect(() => {
    if (pendingInviteCode) openDialog(<JoinLinkDialog inviteCode={pendingInviteCode} />);
  }, [pendingInviteCode]);

  return (
    <ScrollScreen header={<AccountHeader />}>
      <OfflineBanner query={accountQuery} />
      {formerBuildingName && (
        <Notice
          tone="warning"
          icon="exit-outline"
          title={`You're no longer a member of ${formerBuildingName}.`}
          message="The admin removed you, or you left on another phone. Your spaces and reservations there have ended."
        />
      )}
      <View style={styles.introduction}>
        <View aria-hidden style={[styles.illustration, isCompact && styles.compactIllustration]}>
          <StreetIllustration />
        </View>
        <Title text="Find your building" align="center" />
        <AppText color="onSurfaceVariant" align="center">
          Neighbours lend each other their parking spaces, for free.
        </AppText>
      </View>
      <View style={styles.actions}>
        {ACTIONS.map(({ routeName, icon, title, detail }) => (
          <Card
            key={routeName}
            label={`${title}. ${detail}`}
            onPress={() => navigation.navigate(routeName)}
          >
            <Summary
              hasChevron
              leading={<Avatar icon={icon} size={52} />}
              title={title}
              detail={detail}
            />
          </Card>
        ))}
      </View>
      <AppText variant="secondary" align="center">
        Only members can see a building and its spaces.
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 8 },
  illustration: { marginBottom: 12 },
  compactIllustration: { height: 72, marginBottom: 0 },
  actions: { gap: 12 },
});
