export { NewCanvasScreen as default } from "../gallery/new-canvas/new-canvas-screen";
