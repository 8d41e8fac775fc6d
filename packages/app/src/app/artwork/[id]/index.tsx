export { CanvasScreen as default } from "../../../canvas/canvas-screen";
