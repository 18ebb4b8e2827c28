import { useNavigation } from '@react-navigation/native';

/** A banner's action that opens the shared limits of `orgId`, or the user's own. */
export function useUsageAction(orgId: string | null = null) {
  const navigation = useNavigation();
  return {
    label: 'See usage',
    onPress: () => navigation.navigate('Usage', orgId === null ? undefined : { orgId }),
  };
}
