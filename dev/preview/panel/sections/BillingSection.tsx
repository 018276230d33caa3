import { useEffect, useState } from 'react';
import { PURCHASE_SCENARIOS, type PurchaseScenario } from '../../../fakeBilling';
import { PanelSection, type SectionProps } from '../PanelSection';

const SCENARIO_LABELS: Record<PurchaseScenario, string> = {
  success: 'Success',
  cancel: 'Cancelled',
  pending: 'Pending',
  failure: 'Failure',
  unavailable: 'Store unavailable',
  unresponsive: 'Store unresponsive',
};

export function BillingSection({ services: { billing } }: SectionProps) {
  const [scenario, setScenario] = useState<PurchaseScenario>('success');
  // A restart of the app replaces `billing`.
  useEffect(() => billing.setScenario(scenario), [billing, scenario]);

  return (
    <PanelSection title="Store">
      <div className="row">
        <label htmlFor="purchase-scenario">Purchase result</label>
        <select
          id="purchase-scenario"
          value={scenario}
          onChange={({ target }) => setScenario(target.value as PurchaseScenario)}
        >
          {PURCHASE_SCENARIOS.map((value) => (
            <option key={value} value={value}>
              {SCENARIO_LABELS[value]}
            </option>
          ))}
        </select>
      </div>
      <button onClick={billing.approvePendingPurchase}>Approve the pending purchase</button>
    </PanelSection>
  );
}
