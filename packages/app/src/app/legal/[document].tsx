export { LegalScreen as default } from "../../subscription/legal/legal-screen";
