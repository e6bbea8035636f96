import { nextPaint } from "./platform/nextPaint";

const region = document.body.appendChild(document.createElement("div"));
region.role = "status";
region.style.cssText =
  "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";

export function announce(text: string): void {
  // Laying out even unseen text would hold up the frame that shows the change.
  void nextPaint().then(() => region.replaceChildren(text));
}

// A browser does not reveal a screen reader. Keys, and clicks that no pointer made, stand for one.
let pointerless = false;
addEventListener("keydown", () => (pointerless = true), true);
addEventListener("pointerdown", () => (pointerless = false), true);
addEventListener("click", ({ detail }) => (pointerless ||= detail === 0), true);

export const isAssistiveInUse = async (): Promise<boolean> => pointerless;
