import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';

import AppText from '../../components/AppText';
import BackHeader from '../../components/BackHeader';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import InviteCodeText from '../../components/InviteCodeText';
import OfflineBanner from '../../components/OfflineBanner';
import ScrollScreen from '../../components/ScrollScreen';
import Title from '../../components/Title';
import WriteButton from '../../components/WriteButton';
import { useServices } from '../../context/ServicesContext';
import { useAccountQuery } from '../../hooks/account';
import { useIsAdmin, useRegenerateCodeMutation } from '../../hooks/buildings';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { reportFailure, reportSuccess } from '../../services/feedback';
import { useBuilding } from '../../stores/buildingStore';
import { openDialog } from '../../stores/overlayStore';
import { RADII } from '../../theme';
import { buildInviteLink, buildInviteMessage } from '../../utils/inviteCode';

export default function InviteScreen({ navigation, route }) {
  const { colors } = useTheme();
  const { sharing } = useServices();
  const building = useBuilding();
  const isCompact = useIsCompactWindow();
  const isAdmin = useIsAdmin();
  const accountQuery = useAccountQuery();
  const regenerateCode = useRegenerateCodeMutation();
  const { id, name, inviteCode } = building;
  const isNewBuilding = route.params?.isNewBuilding;

  async function copyCode() {
    await setStringAsync(inviteCode);
    reportSuccess('Code copied');
  }

  function confirmRegeneration() {
    openDialog(
      <ConfirmDialog
        title="Regenerate the code?"
        message="The current code, its link and its QR code stop working. Everyone who has joined stays a member."
        confirmLabel="Regenerate code"
        successMessage="The new code is ready"
        onConfirm={() => regenerateCode.mutateAsync({ id })}
      />,
    );
  }

  return (
    <ScrollScreen header={<BackHeader title="Invite neighbours" />}>
      <OfflineBanner query={accountQuery} />
      <View style={styles.introduction}>
        <Title text={isNewBuilding ? `${name} is ready` : name} align="center" />
        <AppText color="onSurfaceVariant" align="center">
          Only people with this code can see your building and its spaces.
        </AppText>
      </View>
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label="QR code of the invitation link"
          style={styles.qrCode}
        >
          <QRCode
            value={buildInviteLink(inviteCode)}
            size={isCompact ? 148 : 196}
            quietZone={16}
            color={colors.brandNavy}
            backgroundColor={colors.onBrand}
          />
        </View>
        <InviteCodeText inviteCode={inviteCode} />
      </Card>
      <View style={styles.actions}>
        <Button
          label="Share invitation"
          icon="share-outline"
          onPress={() => sharing.shareText(buildInviteMessage(building)).catch(reportFailure)}
        />
        <Button label="Copy code" icon="copy-outline" variant="tonal" onPress={copyCode} />
        {isNewBuilding && <Button label="Done" variant="outlined" onPress={navigation.goBack} />}
        {isAdmin && (
          <WriteButton label="Regenerate code" variant="text" onPress={confirmRegeneration} />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 8, marginTop: 8, paddingHorizontal: 12 },
  card: { paddingVertical: 20 },
  qrCode: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.tile },
  actions: { gap: 12 },
});
