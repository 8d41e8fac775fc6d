export { AssistScreen as default } from "../../../assist/assist-screen";
