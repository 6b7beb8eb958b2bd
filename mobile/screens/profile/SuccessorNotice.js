import Notice from '../../components/Notice';
import { useMembersQuery } from '../../hooks/buildings';
import { formatNeighbour } from '../../utils/text';

/** Tells an admin what happens to the building when their account is deleted. */
export default function SuccessorNotice({ buildingName }) {
  const members = useMembersQuery().data;
  if (!members) return <Notice message="The longest-standing member becomes the admin." />;
  const successor = members.find((member) => member.isSuccessor);
  return (
    <Notice
      message={
        successor
          ? `${formatNeighbour(successor)} becomes the admin of ${buildingName}.`
          : `You're the last member, so ${buildingName} is deleted too.`
      }
    />
  );
}
