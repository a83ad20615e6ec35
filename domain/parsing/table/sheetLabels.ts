/** Matches a whole cell that is one of `alternatives`, ignoring case and a final period or colon. */
function createLabelPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join("|")})[.:]?$`, "i");
}

/** Names a row or column of derived figures or limits, in English, German or French. */
export const SUMMARY_NAME = createLabelPattern(
  "mean|average|avg|x-?bar|median|range|r|min|minimum|max|maximum",
  "std?[. ]*dev|standard deviation|sd|sigma|total|sum|cpk?|ppk?",
  "usl|lsl|ucl|lcl|nominal|target|tolerance",
  "mittelwert|spannweite|standardabweichung|summe|sollwert|toleranz",
  "moyenne|étendue|écart[- ]type|somme|cible|tolérance",
);

export const IDENTIFIER_HEADER = createLabelPattern(
  "no|nr|n°|#|date|datum",
  "(?:sample|subgroup|serial|lot|batch|part)(?: no| number| #)?",
);
