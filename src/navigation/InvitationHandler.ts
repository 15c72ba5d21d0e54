import { useNavigation } from '@react-navigation/native';
import { usePendingInvitation } from '../hooks/groups/usePendingInvitation';

/** Opens Join for an invitation link. Mount it only once navigation is ready. */
export function InvitationHandler(): null {
  const navigation = useNavigation();
  usePendingInvitation((joinCode) => navigation.navigate('JoinGroup', { joinCode }));
  return null;
}
