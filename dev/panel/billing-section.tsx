import { type FakeBilling, PURCHASE_OUTCOMES } from "../fakes/billing";
import {
  bindField,
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelSwitch,
} from "./panel-inputs";

export function BillingSection({ billing }: { readonly billing: FakeBilling }) {
  return (
    <PanelSection title="Billing">
      <PanelRow>
        <PanelButton label="Activate Pro" onPress={() => billing.activatePlan("monthly")} />
        <PanelButton
          label="Fail renewal"
          onPress={() => billing.setRenewalStatus("paymentFailed")}
        />
        <PanelButton label="Expire plan" onPress={() => billing.expirePlan()} />
      </PanelRow>
      <PanelChoice
        label="Purchase outcome"
        options={PURCHASE_OUTCOMES}
        {...bindField(billing, "purchaseOutcome")}
      />
      <PanelSwitch label="Restore finds a plan" {...bindField(billing, "hasRestorablePlan")} />
      <PanelSwitch label="Store is unreachable" {...bindField(billing, "isUnreachable")} />
    </PanelSection>
  );
}
