import { startPreview } from "@/scripts/preview/startPreview";

/** Starts the preview for the current test file, and fails any test with a console error or an outside request. */
export function setUpPreview() {
  let preview;
  let page;
  let problems;

  beforeAll(async () => {
    preview = await startPreview();
  });
  afterAll(() => preview.close());
  afterEach(async () => {
    await page.close();
    expect(problems).toEqual([]);
  });

  return async function openApp(entries = {}, options = {}) {
    problems = [];
    page = await preview.createPage(entries, { hasTouch: true, ...options });
    page.on(
      "console",
      (message) => message.type() === "error" && problems.push(message.text()),
    );
    page.on("pageerror", (error) => problems.push(error.message));
    page.on(
      "request",
      (request) =>
        !request.url().startsWith(preview.origin) &&
        problems.push(request.url()),
    );
    await page.goto(preview.origin);
    return page;
  };
}
