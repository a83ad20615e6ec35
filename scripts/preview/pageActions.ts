import type { Locator, Page } from "playwright-core";

type Role = Parameters<Page["getByRole"]>[0];

export function getControl(
  page: Page,
  name: string | RegExp,
  role: Role = "button",
): Locator {
  return page.getByRole(role, { name, exact: true }).first();
}

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role?: Role,
): Promise<void> {
  await getControl(page, name, role).click();
}

export async function pressButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await pressControl(page, name);
}

export async function fillFields(
  page: Page,
  texts: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(texts))
    await getControl(page, label, "textbox").fill(text);
}

export async function waitForText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function writeClipboard(page: Page, text: string): Promise<void> {
  await page.evaluate(
    (content) => navigator.clipboard.writeText(content),
    text,
  );
}

/** Drags with a finger, from the centre of `target` by the given offset. */
export async function dragByTouch(
  target: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  const stepCount = 12;
  const stepDurationMs = 30;
  const page = target.page();
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (box === null) throw new Error("target is not visible");
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const progress = step / stepCount;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [
        {
          x: box.x + box.width / 2 + offset.x * progress,
          y: box.y + box.height / 2 + offset.y * progress,
        },
      ],
    });
    await page.waitForTimeout(
      step === 0 ? 10 * stepDurationMs : stepDurationMs,
    );
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}
