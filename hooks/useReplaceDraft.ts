import type { ToolId } from "@/domain/tools/toolId";
import type { LabeledDraft } from "@/stores/draftsStore";

import { useStores } from "./useAppContext";

function areDraftsEqual(first: LabeledDraft, second: LabeledDraft): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns a function that replaces a tool's draft, and offers Undo when that discards any input. */
export function useReplaceDraft(): (
  tool: { id: ToolId; emptyDraft: unknown },
  draft: LabeledDraft,
  message: string,
) => void {
  const stores = useStores();
  return (tool, draft, message) => {
    const { drafts, replaceDraft } = stores.drafts.getState();
    const emptyDraft = { label: "", fields: tool.emptyDraft };
    const previousDraft = drafts[tool.id] ?? emptyDraft;
    replaceDraft(tool.id, draft);
    if (
      !areDraftsEqual(previousDraft, emptyDraft) &&
      !areDraftsEqual(previousDraft, draft)
    ) {
      stores.toast
        .getState()
        .showToast(message, () => replaceDraft(tool.id, previousDraft));
    }
  };
}
