interface EmphasizedText {
  emphasized: string;
}

/** Segments instead of markup, so that user text is never interpreted. */
export type RichText = (string | EmphasizedText)[];

export function emphasizeText(text: string): EmphasizedText {
  return { emphasized: text };
}

export function flattenRichText(richText: RichText): string {
  return richText
    .map((segment) =>
      typeof segment === "string" ? segment : segment.emphasized,
    )
    .join("");
}
