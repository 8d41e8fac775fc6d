export { ArtworkLayout as default } from "../../../canvas/artwork-layout";
