/** Paints a view's backgrounds, images and words onto a canvas: an approximation of the phone's capture. */
import type { ViewCapture } from '@/services/view-capture';
import { browserFileSystem } from './browser-files';

function paintNode(context: CanvasRenderingContext2D, node: Node): void {
  if (node instanceof HTMLElement) {
    const { x, y, width, height } = node.getBoundingClientRect();
    context.fillStyle = getComputedStyle(node).backgroundColor;
    context.fillRect(x, y, width, height);
    if (node instanceof HTMLImageElement) {
      context.drawImage(node, x, y, width, height);
    }
    node.childNodes.forEach(child => paintNode(context, child));
    return;
  }
  const style = getComputedStyle(node.parentElement!);
  context.font = style.font;
  context.fillStyle = style.color;
  for (const word of (node.textContent ?? '').matchAll(/\S+/g)) {
    const range = new Range();
    range.setStart(node, word.index);
    range.setEnd(node, word.index + word[0].length);
    const { x, y } = range.getBoundingClientRect();
    context.fillText(word[0], x, y);
  }
}

export const browserViewCapture: ViewCapture = {
  async captureView(view, fileName) {
    const element = view as unknown as HTMLElement;
    const { x, y, width, height } = element.getBoundingClientRect();
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    const context = canvas.getContext('2d')!;
    context.translate(-x, -y);
    context.textBaseline = 'top';
    paintNode(context, element);
    const blob = await new Promise<Blob | null>(resolve =>
      canvas.toBlob(resolve),
    );
    return browserFileSystem.writeTemporaryFile(
      fileName,
      'image/png',
      new Uint8Array(await blob!.arrayBuffer()),
    );
  },
};
