export { RootLayout as default } from "../launch/root-layout";
export { RecoveryScreen as ErrorBoundary } from "../launch/recovery-screen";
