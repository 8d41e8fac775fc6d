export { PaywallScreen as default } from "../subscription/paywall/paywall-screen";
