export { CANVAS_WIDTH } from './canvas-size';
export { CanvasText } from './components/canvas-text';
export { CreateLinkButton } from './components/create-link-button';
export { ImageCanvas } from './components/image-canvas';
export { ImageSharingFooter } from './components/image-sharing-footer';
export { useImageSharing } from './hooks/use-image-sharing';
