import type { PurchaseScenario } from '../../../fakeBilling';
import { PanelSection, type SectionProps } from '../PanelSection';

export function BillingSection({ services: { billing } }: SectionProps) {
  return (
    <PanelSection title="Store">
      <div className="row">
        <label htmlFor="purchase-scenario">Purchase result</label>
        <select
          id="purchase-scenario"
          defaultValue={billing.getScenario()}
          onChange={({ target }) => billing.setScenario(target.value as PurchaseScenario)}
        >
          <option value="success">Success</option>
          <option value="cancel">Cancelled</option>
          <option value="pending">Pending</option>
          <option value="failure">Failure</option>
          <option value="unavailable">Store unavailable</option>
        </select>
      </div>
      <button type="button" onClick={billing.approvePendingPurchase}>
        Approve the pending purchase
      </button>
    </PanelSection>
  );
}
