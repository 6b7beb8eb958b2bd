import { useNavigation } from '@react-navigation/native';

import Avatar from '../../components/Avatar';
import BrandHeader from '../../components/BrandHeader';
import IconButton from '../../components/IconButton';
import { useAccountQuery } from '../../hooks/account';

/** The header of a signed-in user: `children`, then the initials that open Profile. */
export default function AccountHeader({ children }) {
  const navigation = useNavigation();
  const { user } = useAccountQuery({ refetchOnMount: false }).data;
  return (
    <BrandHeader>
      {children}
      <IconButton label="Profile" onPress={() => navigation.navigate('Profile')}>
        <Avatar name={user.displayName} size={40} fill="surface" />
      </IconButton>
    </BrandHeader>
  );
}
