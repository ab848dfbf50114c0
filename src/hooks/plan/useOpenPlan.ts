import { useNavigation } from '@react-navigation/native';

export function useOpenPlan(): (planId: string, occurrenceId?: string) => void {
  const navigation = useNavigation();
  return (planId, occurrenceId) => navigation.navigate('PlanDetail', { planId, occurrenceId });
}
