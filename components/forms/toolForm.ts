import type { ReactElement } from "react";

import type { FieldErrors } from "@/domain/parsing/draftReader";
import type { DraftChange } from "@/hooks/useDraft";

export interface FieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

type TextFieldName<Draft> = string &
  {
    [Name in keyof Draft]: string extends Draft[Name] ? Name : never;
  }[keyof Draft];

/** What the calculator hands to each tool's form. */
export interface ToolFormProps<Draft> {
  draft: Draft;
  errors: FieldErrors;
  onChange: (change: DraftChange<Draft>) => void;
  /** Connects a field to the draft property, and the error, called `name`. */
  bindField: (name: TextFieldName<Draft>) => FieldBinding;
  /** Each form positions these two shared controls. */
  sampleButton: ReactElement;
  labelField: ReactElement;
}
