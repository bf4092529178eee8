import { useServices } from '@features/shell/ServicesContext';
import type { PurchaseOutcome } from '@state/pro/types';
import { useHaptics } from '@ui/useHaptics';
import { useState } from 'react';

export interface Purchase {
  runningAction: 'purchase' | 'restore' | null;
  /** Of the latest action, and null while one runs. */
  result: { action: 'purchase' | 'restore'; outcome: PurchaseOutcome } | null;
  purchasePlan(offeringId: string): void;
  restorePurchase(): void;
}

export function usePurchase(): Purchase {
  const { pro } = useServices();
  const playHaptic = useHaptics();
  const [runningAction, setRunningAction] = useState<Purchase['runningAction']>(null);
  const [result, setResult] = useState<Purchase['result']>(null);

  async function runAction(
    action: 'purchase' | 'restore',
    getOutcome: () => Promise<PurchaseOutcome>,
  ): Promise<void> {
    if (runningAction) return;
    setRunningAction(action);
    setResult(null);
    const outcome = await getOutcome();
    if (outcome === 'activated') playHaptic('success');
    setResult({ action, outcome });
    setRunningAction(null);
  }

  return {
    runningAction,
    result,
    purchasePlan: (offeringId) => void runAction('purchase', () => pro.purchasePlan(offeringId)),
    restorePurchase: () => void runAction('restore', pro.restorePurchase),
  };
}
