import { memo } from 'react';

import Avatar from '../../components/Avatar';
import Row from '../../components/Row';
import { useIsAdmin } from '../../hooks/buildings';
import { openSheet } from '../../stores/overlayStore';
import { useUserId } from '../../stores/sessionStore';
import MemberSheet from './MemberSheet';

function MemberRow({ member }) {
  const isSelf = member.userId === useUserId();
  const canManage = useIsAdmin() && !isSelf;
  return (
    <Row
      isEmphasized
      leading={<Avatar name={member.displayName} />}
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      detail={`Apartment ${member.apartment}`}
      value={member.role === 'admin' ? 'Admin' : undefined}
      onPress={canManage ? () => openSheet(<MemberSheet member={member} />) : undefined}
    />
  );
}

export default memo(MemberRow);
