import BrandHeader from '../../components/BrandHeader';
import Button from '../../components/Button';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import ScrollScreen from '../../components/ScrollScreen';
import { useAccountQuery } from '../../hooks/account';
import { useSignOutMutation } from '../../hooks/auth';

/** Shows between signing in and knowing whether the user has a building. */
export default function AccountLoadingScreen() {
  const accountQuery = useAccountQuery();
  const signOut = useSignOutMutation();
  return (
    <ScrollScreen header={<BrandHeader />}>
      <QueryPlaceholder query={accountQuery} />
      {accountQuery.errorUpdateCount > 0 && (
        <Button
          label="Sign out"
          variant="text"
          isLoading={signOut.isPending}
          onPress={signOut.mutate}
        />
      )}
    </ScrollScreen>
  );
}
