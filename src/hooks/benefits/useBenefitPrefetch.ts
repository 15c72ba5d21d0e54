import { useEffect } from 'react';
import { startBenefitPrefetch } from '../../services/benefits/benefitPrefetch';
import { useAccount } from '../account/useAccount';

export function useBenefitPrefetch(): void {
  const account = useAccount();
  useEffect(() => startBenefitPrefetch(account), [account]);
}
