import { pageOf, type PrintedPage } from './page';

let lastFrame: HTMLIFrameElement | undefined;

export async function print(page: PrintedPage) {
  // Some browsers return from `print` while their dialog still reads the frame, so it stays until the next one.
  lastFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    title: page.name,
    srcdoc: pageOf(page),
    inert: true,
  });
  lastFrame = frame;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });

  // The browser names the PDF after the outer page.
  const { title } = document;
  document.title = page.name;
  frame.contentWindow?.print();
  document.title = title;
}

export const printableUri = async (uri: string) => uri;
