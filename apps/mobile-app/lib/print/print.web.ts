/** From a frame of its own, so that the app's screen is not on the paper. */
export function printPage(name: string, html: string): Promise<void> {
  const frame = Object.assign(document.createElement("iframe"), {
    title: name,
    srcdoc: html,
  });
  frame.style.cssText =
    "position:fixed;width:0;height:0;border:0;visibility:hidden";
  return new Promise((resolve) => {
    frame.addEventListener("load", () => {
      frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}
