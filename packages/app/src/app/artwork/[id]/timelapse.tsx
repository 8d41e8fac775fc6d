export { TimelapseScreen as default } from "../../../timelapse/timelapse-screen";
