import { useCallback, useEffect, useState } from "react";

import { MAX_TITLE_LENGTH } from "@/domain/limits";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";
import type { LabeledDraft } from "@/stores/draftsStore";

import { useStores } from "./useAppContext";

export type DraftChange<Draft> =
  Partial<Draft> | ((draft: Draft) => Partial<Draft>);

type DraftSource<Draft> = Pick<
  ToolDefinition<Draft, unknown, unknown>,
  "id" | "emptyDraft" | "validateDraft"
>;

/** The three functions keep their identity, so memoized rows do not re-render. */
interface DraftEditor<Draft> extends LabeledDraft<Draft> {
  changeFields: (change: DraftChange<Draft>) => void;
  changeLabel: (label: string) => void;
  /** Sets the label only when it is empty. */
  suggestLabel: (label: string) => void;
}

function restoreDraft<Draft>(
  stored: LabeledDraft | undefined,
  source: DraftSource<Draft>,
): LabeledDraft<Draft> {
  const label = stored?.label ?? "";
  try {
    return {
      label,
      fields: stored ? source.validateDraft(stored.fields) : source.emptyDraft,
    };
  } catch {
    return { label, fields: source.emptyDraft };
  }
}

/** Holds a tool's typed draft. It is read from the drafts store on mount and written back on each edit. */
export function useDraft<Draft>(
  source: DraftSource<Draft>,
): DraftEditor<Draft> {
  const { drafts } = useStores();
  const [initialDraft] = useState(() =>
    restoreDraft(drafts.getState().drafts[source.id], source),
  );
  const [draft, setDraft] = useState(initialDraft);

  useEffect(() => {
    if (draft !== initialDraft) drafts.getState().saveDraft(source.id, draft);
  }, [draft, initialDraft, drafts, source.id]);

  const changeFields = useCallback((change: DraftChange<Draft>) => {
    setDraft(({ label, fields }) => ({
      label,
      fields: {
        ...fields,
        ...(typeof change === "function" ? change(fields) : change),
      },
    }));
  }, []);
  const changeLabel = useCallback(
    (label: string) => setDraft(({ fields }) => ({ label, fields })),
    [],
  );
  const suggestLabel = useCallback((suggestion: string) => {
    setDraft(({ label, fields }) => ({
      label: label || suggestion.slice(0, MAX_TITLE_LENGTH),
      fields,
    }));
  }, []);

  return { ...draft, changeFields, changeLabel, suggestLabel };
}
