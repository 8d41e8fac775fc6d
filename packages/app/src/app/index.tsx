export { GalleryScreen as default } from "../gallery/gallery-screen";
